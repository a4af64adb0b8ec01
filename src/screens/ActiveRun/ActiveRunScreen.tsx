import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {useRecorderState} from '../../contexts/useTaskState';
import {Countdown} from './Countdown';
import {RunDashboard} from './RunDashboard';

/** The only screen that subscribes to the recorder's per-fix state. */
export function ActiveRunScreen(): ReactNode {
  const session = useRecorderState(state => state.session);

  if (session.phase === 'countdown') {
    return (
      <Countdown
        remainingSeconds={session.remainingSeconds}
        shadow={session.shadow}
      />
    );
  }
  return session.phase === 'active' ? (
    <RunDashboard run={session.run} />
  ) : (
    <Screen />
  );
}
