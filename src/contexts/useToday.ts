import {UTCDate} from '@date-fns/utc';
import {startOfDay} from 'date-fns';
import {useMemo, useSyncExternalStore} from 'react';
import {getLocalDate} from '../domain/localDate';
import {useServices} from './ServicesContext';

/** The local date. Read again on each render and return to the foreground. */
export function useToday(): UTCDate {
  const {clock, lifecycle} = useServices();
  const todayMs = useSyncExternalStore(lifecycle.subscribe, () => {
    const nowMs = clock.getWallTimeMs();
    const isoTime = new Date(nowMs).toISOString();
    const now = getLocalDate(isoTime, clock.getUtcOffsetMinutes(nowMs));
    return startOfDay(now).getTime();
  });
  return useMemo(() => new UTCDate(todayMs), [todayMs]);
}
