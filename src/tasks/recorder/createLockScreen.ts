import {createProgressPayload} from '../../domain/progressPayload';
import type {ShadowSummary} from '../../domain/models';
import type {RunStatus} from '../../domain/runStatus';
import type {RecorderDependencies} from './types';

/** Checked once a second, so updates stay within 5 s even if a tick is late. */
const UPDATE_INTERVAL_MS = 3000;

export interface LockScreen {
  /** Submits `status` if its state changed or the update interval has passed. */
  updateLockScreen(status: RunStatus): void;
}

export function createLockScreen(
  {services, repository}: RecorderDependencies,
  shadow: ShadowSummary | null,
): LockScreen {
  const {clock, progressSurface} = services;
  let lastUpdateTimeMs = -Infinity;
  let lastStateKey = '';

  function updateLockScreen(status: RunStatus): void {
    const {phase, isGpsWeak, race} = status;
    const stateKey = [phase, isGpsWeak, race?.isShadowBeaten].join();
    const nowMs = clock.getMonotonicTimeMs();
    const isDue = nowMs - lastUpdateTimeMs >= UPDATE_INTERVAL_MS;
    if (!isDue && stateKey === lastStateKey) {
      return;
    }
    lastUpdateTimeMs = nowMs;
    lastStateKey = stateKey;
    progressSurface.showProgress(
      createProgressPayload({
        status,
        shadow,
        units: repository.store.getState().settings.units,
        wallTimeMs: clock.getWallTimeMs(),
      }),
    );
  }

  return {updateLockScreen};
}
