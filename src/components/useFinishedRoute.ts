import {useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {Route, Sample} from '../domain/models';
import {createRouteIncrementally} from '../domain/route';
import {runInTimeSlices} from '../services/runInTimeSlices';

const EMPTY_ROUTE: Route = [];

/** Empty until the route of `samples` has been simplified, in time slices. */
export function useFinishedRoute(samples: Sample[] | undefined): Route {
  const {clock} = useServices();
  const [route, setRoute] = useState(EMPTY_ROUTE);

  useEffect(() => {
    let isCurrent = true;
    if (samples) {
      runInTimeSlices(createRouteIncrementally(samples), clock).then(
        result => isCurrent && setRoute(result),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [samples, clock]);

  return route;
}
