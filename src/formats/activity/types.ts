import type {Position} from '../../domain/models';

/** One point as the file states it. A value that the file omits is null. */
export interface ActivityPoint {
  /** Milliseconds since the Unix epoch. */
  timeMs: number | null;
  position: Position | null;
  /** The cumulative distance that the recording device measured. */
  deviceMeters: number | null;
  /** The cumulative moving time. Only a Yesterpace GPX export has it. */
  movingSeconds: number | null;
  /** The first point of a track, segment or lap, which may follow a pause. */
  startsSegment: boolean;
}

export interface TimedPoint extends ActivityPoint {
  timeMs: number;
}

export interface PauseInterval {
  startMs: number;
  endMs: number;
}

/** The device's totals for one lap. */
export interface Lap {
  totalMeters: number | null;
  timerSeconds: number | null;
}

/** What the GPX, TCX and FIT readers have in common. */
export interface Activity {
  name: string | null;
  utcOffsetMinutes: number | null;
  /** The declared sport of each track or session, as the file spells it. */
  sports: string[];
  points: ActivityPoint[];
  laps: Lap[];
  /** From timer events, in order of time. */
  pauses: PauseInterval[];
  /** The device's totals for the whole activity. */
  totalMeters: number | null;
  timerSeconds: number | null;
}

/** The movement from one point to the next. The passes over steps mutate them. */
export interface Step {
  from: TimedPoint;
  to: TimedPoint;
  /** Moving time: the elapsed time minus any paused time. */
  seconds: number;
  meters: number;
  /** False when `meters` is the straight line between two positions. */
  isDeviceDistance: boolean;
  hasPause: boolean;
}
