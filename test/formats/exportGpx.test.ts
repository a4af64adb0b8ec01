import {gpx as convertGpx} from '@tmcw/togeojson';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import fc from 'fast-check';
import {METERS_PER_DEGREE} from '../../src/domain/geo';
import {quantizeSample} from '../../src/domain/samples';
import {generateGpx} from '../../src/formats/gpxExport/generateGpx';
import {getGpxFileName} from '../../src/formats/gpxExport/getGpxFileName';
import {buildRunRecord, buildRunSummary, buildSamples} from '../builders';
import {readContent, readTotals} from './readContent';
import type {RunRecord} from '../../src/domain/models';

function formatGpx(run: RunRecord) {
  return [...generateGpx(run)].join('');
}

/** Parses the export with a strict parser that the import does not use. */
function parseExport(run: RunRecord) {
  return new DOMParser({onError: onWarningStopParsing}).parseFromString(
    formatGpx(run),
    'text/xml',
  );
}

function getTexts(run: RunRecord, selectedName: string) {
  return [...parseExport(run).getElementsByTagName(selectedName)].map(
    element => element.textContent,
  );
}

const PAUSED_RUN = buildRunRecord({
  samples: buildSamples({
    distanceMeters: 9,
    movingSeconds: 3,
    pauseAtSeconds: [1],
  }),
  endedAt: '2026-01-05T08:01:03.000Z',
});

describe('the document', () => {
  test('is GPX 1.1', () => {
    const root = parseExport(PAUSED_RUN).documentElement;

    expect([root?.namespaceURI, root?.getAttribute('version')]).toEqual([
      'http://www.topografix.com/GPX/1/1',
      '1.1',
    ]);
  });

  test('gives another GPX reader one line per segment', () => {
    expect(convertGpx(parseExport(PAUSED_RUN)).features[0].geometry).toEqual({
      type: 'MultiLineString',
      coordinates: [
        [
          [13.4, 52.5],
          [13.4, 52.500027],
        ],
        [
          [13.4, 52.500054],
          [13.4, 52.500081],
        ],
      ],
    });
  });

  test('puts the paused time between the segments', () => {
    expect(getTexts(PAUSED_RUN, 'time').slice(1)).toEqual([
      '2026-01-05T08:00:00.000Z',
      '2026-01-05T08:00:01.000Z',
      '2026-01-05T08:01:02.000Z',
      '2026-01-05T08:01:03.000Z',
    ]);
  });

  test('leaves out a point that repeats the position before it', () => {
    const [first, second, third] = buildSamples();
    const run = buildRunRecord({
      samples: [first, {...first, t: 0.5}, second, third],
    });

    expect(getTexts(run, 'yp:movingSeconds')).toEqual(['0', '1', '2']);
  });

  test('keeps markup in the name as text', () => {
    const name = '</name> & "]]>" 🏃';

    expect(getTexts(buildRunRecord({name}), 'name')).toEqual([name]);
  });

  test('replaces characters that XML cannot hold', () => {
    const run = buildRunRecord({name: 'a\x00b\x1bc\uD83Cd\uFFFF'});

    expect(formatGpx(run)).toContain(
      '<name>a\uFFFDb\uFFFDc\uFFFDd\uFFFD</name>',
    );
  });

  test('comes in chunks of under 150 KB for a three-hour run', () => {
    const chunks = [...generateGpx(buildRunRecord({distanceMeters: 36_000}))];

    expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(
      150_000,
    );
  });
});

describe('the file name', () => {
  test.each([
    [null, 'Run'],
    ['Café 朝ラン', 'Café-朝ラン'],
    ['../a\\b:c*?\0.exe', 'a-b-c-exe'],
    ['🏃 …', 'Run'],
    [`e${'\u0301'.repeat(300)}`, `e${'\u0301'.repeat(39)}`],
  ])(
    'has the local start time and the words of name %#',
    (name, expectedTitle) => {
      const run = buildRunSummary({name, utcOffsetMinutes: -540});

      expect(getGpxFileName(run)).toBe(`2026-01-04-2300-${expectedTitle}.gpx`);
    },
  );
});

describe('export then import', () => {
  test('keeps the name, the start and the UTC offset', async () => {
    const run = buildRunRecord({name: 'Hills & <more>', utcOffsetMinutes: 0});

    expect((await readContent(formatGpx(run))).summary).toMatchObject({
      name: 'Hills & <more>',
      startedAt: '2026-01-05T08:00:00.000Z',
      utcOffsetMinutes: 0,
    });
  });

  test('keeps the pauses', async () => {
    expect(await readTotals(formatGpx(PAUSED_RUN))).toEqual({
      meters: 9,
      seconds: 3,
      pauseCount: 1,
    });
  });

  test('keeps the moving time after the last sample', async () => {
    const run = buildRunRecord({samples: buildSamples(), movingSeconds: 345});

    expect((await readTotals(formatGpx(run))).seconds).toBe(345);
  });

  test('keeps the distance and moving time of any run exactly', async () => {
    const stepArbitrary = fc.record({
      seconds: fc.constantFrom(1, 1, 1, 0.997, 4, 45, 600),
      speed: fc.constantFrom(3, 3.37, 1.2, 11, 0, 0),
      // The filtered distance differs from the line through the positions.
      lineScale: fc.constantFrom(1, 1.3, 0),
      hasPosition: fc.constantFrom(true, true, true, false),
      followsPause: fc.constantFrom(false, false, false, true),
    });
    const stepsArbitrary = fc
      .array(stepArbitrary, {maxLength: 80, size: 'max'})
      .filter(steps => steps.some(step => step.hasPosition));

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const total = {t: 0, cumMeters: 0, segmentIndex: 0};
        let lat = 52.5;
        const samples = steps.map(step => {
          const meters = step.speed * step.seconds;
          total.t += step.seconds;
          total.cumMeters += meters;
          total.segmentIndex += Number(step.followsPause);
          lat += (meters * step.lineScale) / METERS_PER_DEGREE;
          const position = step.hasPosition
            ? {lat, lon: 13.4}
            : {lat: null, lon: null};
          return quantizeSample({...total, ...position, accuracy: 5});
        });
        const run = buildRunRecord({samples});

        const {summary} = await readContent(formatGpx(run));

        expect(summary.distanceMeters).toBe(run.summary.distanceMeters);
        expect(summary.movingSeconds).toBe(run.summary.movingSeconds);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});
