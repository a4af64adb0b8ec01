import {GPX_EXTENSION} from '../gpxExtensions';
import {ImportError} from '../ImportError';
import {
  createEmptyPoint,
  createPosition,
  parseNumber,
  parseTimestamp,
  sumTotals,
} from './values';
import type {ActivityPoint} from '../activity/types';
import type {XmlHandler} from './types';

/** Its <distance> is cumulative. In other namespaces it can be per point. */
const GPXDATA_NAMESPACE = 'http://www.cluetrust.com/XML/GPXDATA/1/0';
const GARMIN_TOTALS_ELEMENT = 'TrackStatsExtension';

interface GpxTrack {
  name: string;
  sport: string;
  points: ActivityPoint[];
  startMs: number | null;
  utcOffsetMinutes: number | null;
  totalMeters: number | null;
  timerSeconds: number | null;
}

function createEmptyTrack(): GpxTrack {
  return {
    name: '',
    sport: '',
    points: [],
    startMs: null,
    utcOffsetMinutes: null,
    totalMeters: null,
    timerSeconds: null,
  };
}

function readTrackElement(
  track: GpxTrack,
  name: string,
  parentName: string | undefined,
  text: string,
): void {
  const isGarminTotal = parentName === GARMIN_TOTALS_ELEMENT;
  if (name === 'name' && parentName === 'trk') {
    track.name = text.trim();
  } else if (name === 'type' && parentName === 'trk') {
    track.sport = text;
  } else if (
    name === GPX_EXTENSION.totalMeters ||
    (isGarminTotal && name === 'Distance')
  ) {
    track.totalMeters = parseNumber(text);
  } else if (
    name === GPX_EXTENSION.totalMovingSeconds ||
    (isGarminTotal && name === 'TimerTime')
  ) {
    track.timerSeconds = parseNumber(text);
  } else if (name === GPX_EXTENSION.utcOffsetMinutes) {
    track.utcOffsetMinutes = parseNumber(text);
  }
}

/** Reads GPX 1.0 and 1.1. All tracks of a file form one activity. */
export function createGpxHandler(): XmlHandler {
  const tracks: GpxTrack[] = [];
  let track: GpxTrack | null = null;
  let point: ActivityPoint | null = null;
  let documentName = '';
  let startsSegment = false;
  let hasRoute = false;
  let hasGpxDataNamespace = false;

  function readPointElement(
    currentTrack: GpxTrack,
    currentPoint: ActivityPoint,
    name: string,
    parentName: string | undefined,
    text: string,
  ): void {
    if (name === 'time' && parentName === 'trkpt') {
      const timestamp = parseTimestamp(text);
      currentPoint.timeMs = timestamp && timestamp.timeMs;
      if (timestamp && currentTrack.startMs === null) {
        currentTrack.startMs = timestamp.timeMs;
        currentTrack.utcOffsetMinutes ??= timestamp.utcOffsetMinutes || null;
      }
    } else if (
      name === GPX_EXTENSION.cumulativeMeters ||
      (hasGpxDataNamespace && name === 'distance')
    ) {
      currentPoint.deviceMeters = parseNumber(text);
    } else if (name === GPX_EXTENSION.movingSeconds) {
      currentPoint.movingSeconds = parseNumber(text);
    }
  }

  return {
    openElement(name, getAttributes) {
      if (name === 'trkpt' && track) {
        const {lat, lon} = getAttributes();
        point = createEmptyPoint(startsSegment);
        point.position = createPosition(parseNumber(lat), parseNumber(lon));
        track.points.push(point);
        startsSegment = false;
      } else if (name === 'trkseg') {
        startsSegment = true;
      } else if (name === 'trk') {
        track = createEmptyTrack();
        tracks.push(track);
      } else if (name === 'rte') {
        hasRoute = true;
      } else if (name === 'gpx') {
        hasGpxDataNamespace =
          Object.values(getAttributes()).includes(GPXDATA_NAMESPACE);
      }
    },

    closeElement(name, parentName, text) {
      if (name === 'trkpt') {
        point = null;
      } else if (name === 'trk') {
        track = null;
      } else if (track && point) {
        readPointElement(track, point, name, parentName, text);
      } else if (track) {
        readTrackElement(track, name, parentName, text);
      } else if (
        name === 'name' &&
        (parentName === 'metadata' || parentName === 'gpx')
      ) {
        documentName = text;
      }
    },

    getActivity() {
      if (hasRoute && tracks.every(({points}) => points.length === 0)) {
        throw new ImportError('route_only');
      }
      const timedTracks = tracks
        .filter(({startMs}) => startMs !== null)
        .sort((first, second) => (first.startMs ?? 0) - (second.startMs ?? 0));
      return {
        name: timedTracks[0]?.name || documentName,
        utcOffsetMinutes: timedTracks[0]?.utcOffsetMinutes ?? null,
        sports: timedTracks.map(({sport}) => sport),
        points: (timedTracks.length > 0 ? timedTracks : tracks).flatMap(
          ({points}) => points,
        ),
        laps: [],
        pauses: [],
        totalMeters: sumTotals(timedTracks.map(({totalMeters}) => totalMeters)),
        timerSeconds: sumTotals(
          timedTracks.map(({timerSeconds}) => timerSeconds),
        ),
      };
    },
  };
}
