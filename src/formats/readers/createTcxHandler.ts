import {ImportError} from '../ImportError';
import {
  createEmptyPoint,
  createPosition,
  parseNumber,
  parseTimestamp,
  sumTotals,
} from './values';
import type {ActivityPoint, Lap} from '../activity/types';
import type {XmlHandler} from './types';

/** Reads the laps of every <Activity>. A <Course> has synthetic timestamps. */
export function createTcxHandler(): XmlHandler {
  const points: ActivityPoint[] = [];
  const laps: Lap[] = [];
  const sports: string[] = [];
  let point: ActivityPoint | null = null;
  let lat: number | null = null;
  let lon: number | null = null;
  let notes: string | null = null;
  let utcOffsetMinutes: number | null = null;
  let startsSegment = false;
  let isInCourse = false;
  let hasCourse = false;
  let hasWorkout = false;

  function readPointElement(
    currentPoint: ActivityPoint,
    name: string,
    text: string,
  ): void {
    if (name === 'Time') {
      const timestamp = parseTimestamp(text);
      currentPoint.timeMs = timestamp && timestamp.timeMs;
      utcOffsetMinutes ??= timestamp && timestamp.utcOffsetMinutes;
    } else if (name === 'LatitudeDegrees') {
      lat = parseNumber(text);
    } else if (name === 'LongitudeDegrees') {
      lon = parseNumber(text);
    } else if (name === 'DistanceMeters') {
      currentPoint.deviceMeters = parseNumber(text);
    } else if (name === 'Trackpoint') {
      currentPoint.position = createPosition(lat, lon);
      points.push(currentPoint);
      point = null;
    }
  }

  function readLapElement(lap: Lap, name: string, text: string): void {
    if (name === 'TotalTimeSeconds') {
      lap.timerSeconds = parseNumber(text);
    } else if (name === 'DistanceMeters') {
      lap.totalMeters = parseNumber(text);
    }
  }

  return {
    openElement(name, getAttributes) {
      if (isInCourse) {
        return;
      }
      if (name === 'Trackpoint') {
        point = createEmptyPoint(startsSegment);
        lat = null;
        lon = null;
        startsSegment = false;
      } else if (name === 'Track') {
        startsSegment = true;
      } else if (name === 'Lap') {
        laps.push({totalMeters: null, timerSeconds: null});
      } else if (name === 'Activity') {
        sports.push(getAttributes().Sport ?? '');
      } else if (name === 'Course') {
        isInCourse = true;
        hasCourse = true;
      } else if (name === 'Workout') {
        hasWorkout = true;
      }
    },

    closeElement(name, parentName, text) {
      if (isInCourse) {
        isInCourse = name !== 'Course';
      } else if (point) {
        readPointElement(point, name, text);
      } else if (parentName === 'Lap') {
        readLapElement(laps[laps.length - 1], name, text);
      } else if (parentName === 'Activity' && name === 'Notes') {
        notes ??= text;
      }
    },

    getActivity() {
      if (laps.length === 0 && (hasCourse || hasWorkout)) {
        throw new ImportError(hasCourse ? 'route_only' : 'not_an_activity');
      }
      return {
        name: notes,
        // An offset of 0 ("Z") does not identify the local time zone.
        utcOffsetMinutes: utcOffsetMinutes || null,
        sports,
        points,
        laps,
        pauses: [],
        totalMeters: sumTotals(laps.map(lap => lap.totalMeters)),
        timerSeconds: sumTotals(laps.map(lap => lap.timerSeconds)),
      };
    },
  };
}
