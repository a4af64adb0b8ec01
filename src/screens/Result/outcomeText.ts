import {
  formatDistance,
  formatDistanceWithUnit,
  formatHeadStart,
  formatTimeGain,
} from '../../domain/format';
import type {RaceComparison, RunSummary, Units} from '../../domain/models';
import {hasReachedTarget} from '../../domain/raceResult';

export const DELETED_SHADOW_NAME = 'Deleted Shadow';

export interface OutcomeText {
  title: string;
  subtitle: string;
  details: string[];
}

function describeTimeGain(
  {gainedSeconds, comparedMeters}: RaceComparison,
  units: Units,
): string {
  const distanceText = formatDistanceWithUnit(comparedMeters, units);
  return `${formatTimeGain(gainedSeconds)} over ${distanceText}`;
}

function describeGap(gapMeters: number, shadowName: string): string {
  const meters = Math.round(Math.abs(gapMeters));
  if (meters === 0) {
    return `Level with ${shadowName}`;
  }
  return `${meters} m ${gapMeters > 0 ? 'ahead of' : 'behind'} ${shadowName}`;
}

/** A slower time beside a lead, or a small deficit, needs this explanation. */
function describeHeadStart({
  shadowDelaySeconds,
  comparison,
}: RunSummary): string[] {
  const isSlower = comparison !== null && comparison.gainedSeconds <= -0.5;
  return isSlower && shadowDelaySeconds > 0
    ? [`Your Shadow started ${formatHeadStart(shadowDelaySeconds)} after you`]
    : [];
}

/** Empty unless the runner finished manually before the Shadow's distance. */
function describeEarlyFinish(
  run: RunSummary,
  comparison: RaceComparison,
  units: Units,
): string[] {
  const runText = formatDistance(run.distanceMeters, units);
  const totalText = formatDistance(comparison.shadowTotalMeters, units);
  return !hasReachedTarget(run) && Number(runText) < Number(totalText)
    ? [`Finished early: ${runText} of ${totalText} ${units}`]
    : [];
}

interface OutcomeInput {
  run: RunSummary;
  shadowName: string;
  passedAtMeters: number;
  units: Units;
}

export function getOutcomeText({
  run,
  shadowName,
  passedAtMeters,
  units,
}: OutcomeInput): OutcomeText {
  const {comparison} = run;
  const gapMeters = run.finalGapMeters ?? 0;
  const timeGain = comparison ? [describeTimeGain(comparison, units)] : [];

  switch (run.outcome) {
    case 'free':
      return {
        title: 'Free run',
        subtitle:
          run.source === 'imported'
            ? 'Imported from a file'
            : 'Just you and the road',
        details: [],
      };
    case 'win':
      return {
        title: 'Win',
        subtitle: describeGap(gapMeters, shadowName),
        details: [
          ...timeGain,
          ...describeHeadStart(run),
          ...(comparison ? describeEarlyFinish(run, comparison, units) : []),
        ],
      };
    case 'loss':
      return {
        title: 'Lost to Shadow',
        subtitle: `${shadowName} passed you at ${formatDistanceWithUnit(passedAtMeters, units)}`,
        // The gap of a loss is negative, so it never reads as 0 m.
        details: [
          ...timeGain,
          `${Math.max(1, Math.round(-gapMeters))} m behind at the end`,
          ...describeHeadStart(run),
        ],
      };
  }
}
