import type {RunPlan, RunSummary, Settings} from './models';
import {createRunPlan} from './settings';

/** Covers the rounding of a stored distance. */
const TARGET_TOLERANCE_METERS = 1;

/** False for a run without a target. */
export function hasReachedTarget(run: RunSummary): boolean {
  return (
    run.distanceMeters >=
      (run.targetMeters ?? Infinity) - TARGET_TOLERANCE_METERS ||
    run.movingSeconds >= (run.targetSeconds ?? Infinity)
  );
}

/** The run that can follow a loss: it has no Shadow and no target. */
export function createKeepRunningPlan(settings: Settings): RunPlan {
  return createRunPlan({
    ...settings,
    selectedShadowId: null,
    lastEndMode: 'manual',
  });
}
