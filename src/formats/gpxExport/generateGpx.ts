import {escapeUTF8} from 'entities/escape';
import {hasPosition, SAMPLE_SCALE} from '../../domain/samples';
import {GPX_EXTENSION, GPX_EXTENSION_NAMESPACE} from '../gpxExtensions';
import type {
  Position,
  RunRecord,
  RunSummary,
  Sample,
} from '../../domain/models';

const POINTS_PER_CHUNK = 500;
const MIN_PAUSE_MS = 1000;
const COORDINATE_DECIMAL_COUNT = Math.round(Math.log10(SAMPLE_SCALE.degrees));
/** XML 1.0 has no way to write these, not even as a character reference. */
const NON_XML_CHARACTER_PATTERN =
  /[^\t\n\r\u{20}-\u{D7FF}\u{E000}-\u{FFFD}\u{10000}-\u{10FFFF}]/gu;

type RoutePoint = Sample & Position;

function escapeText(text: string): string {
  return escapeUTF8(text.replace(NON_XML_CHARACTER_PATTERN, '\uFFFD'));
}

function formatExtension(name: string, value: number): string {
  return `<yp:${name}>${value}</yp:${name}>`;
}

/** Leaves out each sample that repeats the position or instant before it. */
function selectRoutePoints(samples: readonly Sample[]): RoutePoint[] {
  const points: RoutePoint[] = [];
  for (const sample of samples.filter(hasPosition)) {
    const previous = points.at(-1);
    const isRepeated =
      previous !== undefined &&
      ((sample.lat === previous.lat && sample.lon === previous.lon) ||
        (sample.t === previous.t &&
          sample.segmentIndex === previous.segmentIndex));
    if (!isRepeated) {
      points.push(sample);
    }
  }
  return points;
}

/** A run stores only its total paused time, so each pause gets an equal part. */
function getPauseMs({summary, samples}: RunRecord): number {
  const pauseCount = samples.at(-1)?.segmentIndex ?? 0;
  const pausedMs =
    Date.parse(summary.endedAt) -
    Date.parse(summary.startedAt) -
    summary.movingSeconds * 1000;
  return Math.max(MIN_PAUSE_MS, Math.floor(pausedMs / Math.max(1, pauseCount)));
}

function formatHeader(run: RunSummary): string {
  const nameElement =
    run.name === null ? '' : `    <name>${escapeText(run.name)}</name>\n`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Yesterpace" xmlns="http://www.topografix.com/GPX/1/1" xmlns:yp="${GPX_EXTENSION_NAMESPACE}">
  <metadata>
    <time>${run.startedAt}</time>
  </metadata>
  <trk>
${nameElement}    <type>running</type>
    <extensions>
      ${formatExtension(GPX_EXTENSION.totalMeters, run.distanceMeters)}
      ${formatExtension(GPX_EXTENSION.totalMovingSeconds, run.movingSeconds)}
      ${formatExtension(GPX_EXTENSION.utcOffsetMinutes, run.utcOffsetMinutes)}
    </extensions>
    <trkseg>
`;
}

function formatPoint(point: RoutePoint, timeMs: number): string {
  // `toFixed` avoids the exponent form, which GPX does not allow.
  const lat = point.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = point.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  const time = new Date(timeMs).toISOString();
  const extensions =
    formatExtension(GPX_EXTENSION.cumulativeMeters, point.cumMeters) +
    formatExtension(GPX_EXTENSION.movingSeconds, point.t);
  return `      <trkpt lat="${lat}" lon="${lon}"><time>${time}</time><extensions>${extensions}</extensions></trkpt>\n`;
}

/** Yields the run as a GPX 1.1 document, in chunks of bounded size. */
export function* generateGpx(run: RunRecord): Generator<string> {
  const points = selectRoutePoints(run.samples);
  const startMs = Date.parse(run.summary.startedAt);
  const pauseMs = getPauseMs(run);
  let chunk = formatHeader(run.summary);

  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    if (index > 0 && point.segmentIndex !== points[index - 1].segmentIndex) {
      chunk += '    </trkseg>\n    <trkseg>\n';
    }
    const elapsedMs = Math.round(point.t * 1000) + point.segmentIndex * pauseMs;
    chunk += formatPoint(point, startMs + elapsedMs);
    if ((index + 1) % POINTS_PER_CHUNK === 0) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}    </trkseg>\n  </trk>\n</gpx>\n`;
}
