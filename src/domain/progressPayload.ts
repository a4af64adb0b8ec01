import {
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
  formatAveragePace,
  formatSigned,
} from './format';
import {METERS_PER_UNIT} from './units';
import type {Character, ShadowSummary, Units} from './models';
import {
  isTimeAdvancing,
  type RaceStatus,
  type RunStatus,
  type TargetProgress,
} from './runStatus';

export type GapBand = 'far' | 'near30' | 'near20' | 'near10';

/** The lock-screen content. All text is formatted before it leaves TypeScript. */
export interface ProgressPayload {
  /** The Shadow's name, or "Free run". */
  title: string;
  character: Character | null;
  /** "Paused", "Weak GPS" and similar; null while running normally. */
  statusText: string | null;
  timeText: string;
  /** Wall time at which the moving time was 0; null while it is not advancing. */
  timerStartMs: number | null;
  distanceText: string;
  distanceUnit: string;
  /** Average pace, shown in place of the gap in a free run. */
  paceText: string;
  paceUnit: string;
  /** Signed metres without the unit, "+24"; null in a free run. */
  gapText: string | null;
  /** "Ahead" or "Behind"; null in a free run. */
  gapLabel: string | null;
  gapBand: GapBand;
  /** 0 to 1; null without a target or Shadow. */
  progressFraction: number | null;
  /** "1.79 km to go"; null without a target or Shadow. */
  remainingText: string | null;
}

const GAP_BAND_BY_BEEP_COUNT = ['far', 'near30', 'near20', 'near10'] as const;

/** The tolerance keeps 179.00000000000003 from becoming 180. */
function roundUp(value: number): number {
  return Math.ceil(value - 1e-6);
}

/**
 * "1.79 km to go" or "12:36 to go". Rounds up, because the elapsed value beside
 * it is truncated and the two must add up to the target.
 */
export function getRemainingText(
  progress: TargetProgress,
  units: Units,
): string {
  const {remaining} = progress;
  if (remaining.kind === 'time') {
    return `${formatDuration(roundUp(remaining.seconds))} to go`;
  }
  // Without a target, the run continues beyond the Shadow's distance.
  if (remaining.meters <= 0) {
    return 'Past the finish';
  }
  const stepMeters = METERS_PER_UNIT[units] / 100;
  const meters = roundUp(remaining.meters / stepMeters) * stepMeters;
  return `${formatDistanceWithUnit(meters, units)} to go`;
}

/** A negative gap has no signal band, but is shown as the most urgent one. */
export function getGapBand(race: RaceStatus): GapBand {
  if (race.isShadowBeaten) {
    return 'far';
  }
  return race.gapMeters < 0 ? 'near10' : GAP_BAND_BY_BEEP_COUNT[race.beepCount];
}

function getStatusText({phase, isGpsWeak, race}: RunStatus): string | null {
  if (phase === 'waitingForGps') {
    return 'Waiting for GPS';
  }
  if (phase === 'paused') {
    return 'Paused';
  }
  if (phase === 'autoPaused') {
    return 'Auto-paused';
  }
  if (isGpsWeak) {
    return 'Weak GPS';
  }
  if (phase === 'stopped') {
    return race === null ? 'Stopped' : 'Safe to wait';
  }
  return race?.isShadowBeaten ? 'Shadow beaten' : null;
}

export function createProgressPayload(input: {
  status: RunStatus;
  shadow: ShadowSummary | null;
  units: Units;
  wallTimeMs: number;
}): ProgressPayload {
  const {status, shadow, units, wallTimeMs} = input;
  const {phase, movingSeconds, distanceMeters, race, progress} = status;
  return {
    title: shadow?.name ?? 'Free run',
    character: shadow?.character ?? null,
    statusText: getStatusText(status),
    timeText: formatDuration(movingSeconds),
    timerStartMs: isTimeAdvancing(phase)
      ? Math.round(wallTimeMs - movingSeconds * 1000)
      : null,
    distanceText: formatDistance(distanceMeters, units),
    distanceUnit: units,
    paceText: formatAveragePace(distanceMeters, movingSeconds, units),
    paceUnit: `/${units}`,
    gapText: race && formatSigned(race.gapMeters),
    gapLabel: race && (race.gapMeters < 0 ? 'Behind' : 'Ahead'),
    gapBand: race ? getGapBand(race) : 'far',
    progressFraction: progress && progress.runnerFraction,
    remainingText: progress && getRemainingText(progress, units),
  };
}
