import {StackActions} from '@react-navigation/native';
import type {Unsubscribe} from '../services/types';
import type {RunRecorder} from '../tasks/types';
import type {RootNavigatorRef} from './types';

function returnToTabs(navigator: RootNavigatorRef): void {
  if (navigator.getRootState()?.index !== 0) {
    navigator.dispatch(StackActions.popToTop());
  }
}

/**
 * Opens Active run and Result as the recorder's phase changes. A run can end
 * while the phone is locked, so no screen can be relied on to do this.
 */
export function syncRouteWithRecorder(
  navigator: RootNavigatorRef,
  recorder: RunRecorder,
): Unsubscribe {
  return recorder.store.subscribe(({session}, previousState) => {
    if (session.phase === previousState.session.phase) {
      return;
    }
    const isOnActiveRun = navigator.getCurrentRoute()?.name === 'ActiveRun';

    if (session.phase === 'finished') {
      returnToTabs(navigator);
      navigator.navigate('Result', {
        runId: session.runId,
        isJustFinished: true,
      });
      recorder.acknowledgeFinish();
    } else if (session.phase === 'idle' && isOnActiveRun) {
      returnToTabs(navigator);
    } else if (session.phase !== 'idle' && !isOnActiveRun) {
      returnToTabs(navigator);
      navigator.navigate('ActiveRun');
    }
  });
}
