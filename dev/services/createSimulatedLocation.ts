import type {StoreApi} from 'zustand/vanilla';
import type {Clock, LocationSource} from '../../src/services/types';
import {createFakeLocationSource} from '../../test/fakes/createFakeLocationSource';
import type {Controls} from '../device/types';
import type {SimulatedRunner} from '../simulation/createSimulatedRunner';
import {NOISE_PROFILES} from '../simulation/noise';

const FIX_INTERVAL_SECONDS = 1;
const IMPRECISE_ACCURACY_METERS = 3000;

function isLocationAllowed({locationAccess}: Controls): boolean {
  return ['imprecise', 'whileUsing', 'always'].includes(locationAccess);
}

/** Moves `runner` once per second and reports its fixes, as `controls` allow. */
export function createSimulatedLocation(
  runner: SimulatedRunner,
  clock: Clock,
  controls: StoreApi<Controls>,
  signal: AbortSignal,
): LocationSource {
  const source = createFakeLocationSource();

  function emitNextFix(): void {
    clock.startTimer(FIX_INTERVAL_SECONDS * 1000, emitNextFix);
    const state = controls.getState();
    runner.setNoiseProfile(NOISE_PROFILES[state.noiseProfileName]);
    runner.advanceRunner(
      FIX_INTERVAL_SECONDS,
      state.isRunnerStopped ? 0 : state.speedMetersPerSecond,
    );
    if (isLocationAllowed(state) && !state.hasGpsOutage) {
      const fix = runner.readFix(clock.getWallTimeMs());
      source.emitFix(
        state.locationAccess === 'imprecise'
          ? {...fix, accuracy: IMPRECISE_ACCURACY_METERS}
          : fix,
      );
    }
  }
  clock.startTimer(FIX_INTERVAL_SECONDS * 1000, emitNextFix);

  const unsubscribe = controls.subscribe((state, previousState) => {
    if (isLocationAllowed(previousState) && !isLocationAllowed(state)) {
      source.emitError('permissionDenied');
    }
  });
  signal.addEventListener('abort', unsubscribe);

  return source;
}
