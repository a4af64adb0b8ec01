import {getDistanceMeters} from '../geo';
import type {Position} from '../models';
import type {TimedFix} from './fixFilter';

const MIN_STEP_METERS = 2;
const MAX_STEP_METERS = 10;
const GOOD_ACCURACY_METERS = 5;

export interface Odometer {
  meters: number;
  /** The position from which the next step is measured. */
  countedPosition: Position | null;
  /** From `countedPosition` to the latest fix: shorter than a step. */
  partialStepMeters: number;
  /** A partial step that a stop interrupted. The next step includes it. */
  carriedMeters: number;
}

export function createOdometer(meters: number): Odometer {
  return {
    meters,
    countedPosition: null,
    partialStepMeters: 0,
    carriedMeters: 0,
  };
}

function getMinStepMeters(accuracy: number): number {
  return accuracy > GOOD_ACCURACY_METERS
    ? Math.min(accuracy, MAX_STEP_METERS)
    : MIN_STEP_METERS;
}

/** Adds the distance from the counted position if it is at least one step. */
export function advanceOdometer(odometer: Odometer, fix: TimedFix): Odometer {
  if (!odometer.countedPosition) {
    return moveCountedPosition(odometer, fix);
  }
  const stepMeters = getDistanceMeters(odometer.countedPosition, fix);
  if (stepMeters < getMinStepMeters(fix.accuracy)) {
    return {...odometer, partialStepMeters: stepMeters};
  }
  const meters = odometer.meters + odometer.carriedMeters + stepMeters;
  return {...createOdometer(meters), countedPosition: fix};
}

/** Adds no distance. With null, the next fix becomes the counted position. */
export function moveCountedPosition(
  odometer: Odometer,
  countedPosition: Position | null,
): Odometer {
  return {
    meters: odometer.meters,
    countedPosition,
    partialStepMeters: 0,
    // Only the first partial step was run. Later ones are drift while standing.
    carriedMeters: odometer.carriedMeters || odometer.partialStepMeters,
  };
}
