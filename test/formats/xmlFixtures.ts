import {METERS_PER_DEGREE} from '../../src/domain/geo';

export const START_MS = Date.UTC(2026, 4, 3, 7, 0, 0);

/** A point `meters` north and `eastMeters` east of a start on the equator. */
export interface FixturePoint {
  seconds: number;
  /** Omitted for a point without a position. */
  meters?: number;
  eastMeters?: number;
  deviceMeters?: number;
}

export interface FixtureLap {
  points: FixturePoint[];
  timerSeconds?: number;
  totalMeters?: number;
}

/** A steady 3 m/s, with both ends included. */
export function buildPoints({
  durationSeconds = 100,
  intervalSeconds = 1,
  startSeconds = 0,
  startMeters = 0,
} = {}): FixturePoint[] {
  const pointCount = durationSeconds / intervalSeconds + 1;
  return Array.from({length: pointCount}, (_, index) => ({
    seconds: startSeconds + index * intervalSeconds,
    meters: startMeters + index * intervalSeconds * 3,
  }));
}

export function addDeviceDistance(points: FixturePoint[], scale = 1) {
  return points.map(point => ({
    ...point,
    deviceMeters: (point.meters ?? 0) * scale,
  }));
}

export function getCoordinates({meters, eastMeters = 0}: FixturePoint) {
  return meters === undefined
    ? null
    : {
        lat: meters / METERS_PER_DEGREE,
        lon: 10 + eastMeters / METERS_PER_DEGREE,
      };
}

function formatTime(seconds: number) {
  return new Date(START_MS + seconds * 1000).toISOString();
}

function formatElement(name: string, value: number | undefined) {
  return value === undefined ? '' : `<${name}>${value}</${name}>`;
}

function formatGpxPoint(point: FixturePoint) {
  const {lat, lon} = getCoordinates(point) ?? {lat: 0, lon: 0};
  return `<trkpt lat="${lat}" lon="${lon}"><time>${formatTime(point.seconds)}</time></trkpt>`;
}

export function buildGpxTrack(segments: FixturePoint[][], headerXml = '') {
  const segmentsXml = segments.map(
    points => `<trkseg>\n${points.map(formatGpxPoint).join('\n')}\n</trkseg>`,
  );
  return `<trk>${headerXml}${segmentsXml.join('\n')}</trk>`;
}

export function buildGpxDocument(bodyXml: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
${bodyXml}
</gpx>`;
}

export function buildGpx(...segments: FixturePoint[][]) {
  return buildGpxDocument(buildGpxTrack(segments));
}

/** 300 m in 100 s. `nameXml` is not escaped. */
export function buildNamedGpx(nameXml: string) {
  return buildGpxDocument(
    buildGpxTrack([buildPoints()], `<name>${nameXml}</name>`),
  );
}

function formatTcxPoint(point: FixturePoint) {
  const position = getCoordinates(point);
  const positionXml = position
    ? `<Position>${formatElement('LatitudeDegrees', position.lat)}${formatElement('LongitudeDegrees', position.lon)}</Position>`
    : '';
  return `<Trackpoint><Time>${formatTime(point.seconds)}</Time>${positionXml}${formatElement('DistanceMeters', point.deviceMeters)}</Trackpoint>`;
}

export function buildTcxLap({points, timerSeconds, totalMeters}: FixtureLap) {
  return `<Lap>${formatElement('TotalTimeSeconds', timerSeconds)}${formatElement('DistanceMeters', totalMeters)}
<Track>${points.map(formatTcxPoint).join('\n')}</Track></Lap>`;
}

export function buildTcxDocument(bodyXml: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase>${bodyXml}</TrainingCenterDatabase>`;
}

export function buildTcx(...laps: FixtureLap[]) {
  return buildTcxDocument(
    `<Activities><Activity Sport="Running">${laps.map(buildTcxLap).join('\n')}</Activity></Activities>`,
  );
}
