import type {PropsWithChildren, ReactNode} from 'react';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Screen, ScrollScreen} from '../components/Screen';
import {useTasks} from '../contexts/TasksContext';
import {useLocationState, useRepositoryState} from '../contexts/useTaskState';

/** Shows `children` once the stored data and the permissions are known. */
export function LaunchGate({children}: PropsWithChildren): ReactNode {
  const {launchApp} = useTasks();
  const status = useRepositoryState(state => state.status);
  const isAccessKnown = useLocationState(
    state => state.locationAccess !== null,
  );

  if (status === 'failed') {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="fileAlert"
          title="Couldn’t open your runs"
          message="Nothing was changed. Check that your iPhone has free space, then try again.">
          <Button label="Try again" onPress={launchApp} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (status === 'newerFormat') {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="fileAlert"
          title="Update Yesterpace"
          message="Your runs were saved by a newer version. They are safe, and will open once you update the app."
        />
      </ScrollScreen>
    );
  }
  return status === 'ready' && isAccessKnown ? children : <Screen />;
}
