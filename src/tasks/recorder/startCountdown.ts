import {COUNTDOWN_SECONDS} from '../../domain/runStatus';
import type {Clock, Unsubscribe} from '../../services/types';

/** Calls `onSecond` with 3 at once, then with 2 and 1. The result cancels it. */
export function startCountdown(
  clock: Clock,
  onSecond: (remainingSeconds: number) => void,
  onEnd: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe;

  function advanceCountdown(remainingSeconds: number): void {
    if (remainingSeconds === 0) {
      onEnd();
      return;
    }
    cancelTimer = clock.startTimer(1000, () =>
      advanceCountdown(remainingSeconds - 1),
    );
    onSecond(remainingSeconds);
  }

  advanceCountdown(COUNTDOWN_SECONDS);
  return () => cancelTimer();
}
