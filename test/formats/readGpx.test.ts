import {readActivity} from '../../src/formats/readActivity';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakePickedFile} from '../fakes/createFakeFiles';
import {readContent, readTotals} from './readContent';
import {
  buildGpx,
  buildGpxDocument,
  buildGpxTrack,
  buildNamedGpx,
  buildPoints,
  START_MS,
} from './xmlFixtures';

const GPX = buildNamedGpx('Café loop');

describe('the imported run', () => {
  test('is a finished free run with the name and times of the file', async () => {
    const {summary} = await readContent(GPX);

    expect(summary).toMatchObject({
      id: 'run-1',
      source: 'imported',
      outcome: 'free',
      name: 'Café loop',
      startedAt: '2026-05-03T07:00:00.000Z',
      endedAt: '2026-05-03T07:01:40.000Z',
      distanceMeters: 300,
      movingSeconds: 100,
    });
  });

  test('has quantized samples that start at 0 s and 0 m', async () => {
    const {samples} = await readContent(GPX);

    expect(samples.slice(0, 2)).toEqual([
      {t: 0, cumMeters: 0, lat: 0, lon: 10, accuracy: 0, segmentIndex: 0},
      {
        t: 1,
        cumMeters: 3,
        lat: 0.000027,
        lon: 10,
        accuracy: 0,
        segmentIndex: 0,
      },
    ]);
  });

  test('takes the UTC offset that the file states', async () => {
    const {summary} = await readContent(GPX.replaceAll('Z<', '-08:00<'));

    expect(summary).toMatchObject({
      startedAt: '2026-05-03T15:00:00.000Z',
      utcOffsetMinutes: -480,
    });
  });

  test("takes the phone's UTC offset at its start when the file is in UTC", async () => {
    const {summary} = await readActivity(
      createFakePickedFile({name: 'run.gpx', content: GPX}),
      {
        runId: 'run-1',
        clock: {
          ...createFakeClock(),
          getUtcOffsetMinutes: wallTimeMs =>
            wallTimeMs === START_MS ? 120 : 60,
        },
      },
    );

    expect(summary.utcOffsetMinutes).toBe(120);
  });
});

describe('the name', () => {
  test.each([
    ['predefined entities', 'Hills &amp; &lt;sprints&gt;', 'Hills & <sprints>'],
    ['an emoji reference', 'Run &#127939;', 'Run 🏃'],
    ['CDATA', '<![CDATA[R&amp;D <run>]]>', 'R&amp;D <run>'],
    ['line breaks', '\n  Long\n  run\n', 'Long run'],
    ['over 30 characters', 'x'.repeat(31), 'x'.repeat(30)],
    ['only whitespace', ' ', null],
  ])('is read from text with %s', async (_title, nameXml, expectedName) => {
    const {summary} = await readContent(buildNamedGpx(nameXml));

    expect(summary.name).toBe(expectedName);
  });

  test("is the document's, not its author's, when the track has none", async () => {
    const metadata =
      '<metadata><name>Lunch run</name><author><name>Sam</name></author></metadata>';

    const {summary} = await readContent(
      buildGpxDocument(metadata + buildGpxTrack([buildPoints()])),
    );

    expect(summary.name).toBe('Lunch run');
  });

  test('keeps an entity from a DOCTYPE as text', async () => {
    const doctype =
      '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]>';
    const gpx = buildNamedGpx('&b;').replace('<gpx', `${doctype}<gpx`);

    expect((await readContent(gpx)).summary.name).toBe('&b;');
  });
});

describe('a re-saved file', () => {
  const utf16Gpx = `\uFEFF${GPX.replace('UTF-8', 'UTF-16')}`;

  test.each([
    ['a byte order mark', `\uFEFF${GPX}`],
    ['CRLF line ends', GPX.replaceAll('\n', '\r\n')],
    ['blank lines before the declaration', `\n\n${GPX}`],
    ['no declaration', GPX.replace(/<\?xml.*\?>/, '')],
    ['UTF-16LE', Buffer.from(utf16Gpx, 'utf16le')],
    ['UTF-16BE', Buffer.from(utf16Gpx, 'utf16le').swap16()],
    ['ISO-8859-1', Buffer.from(GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['namespace prefixes', GPX.replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['single quotes', GPX.replaceAll('"', "'")],
    ['spaces around "="', GPX.replace(/(lat|lon)=/g, '$1 = ')],
    ['signed exponents', GPX.replaceAll('lon="10"', 'lon="+1.0E1"')],
    ['spaces around numbers', GPX.replaceAll('lon="10"', 'lon=" 10 "')],
    ['spaces around times', GPX.replace(/<time>(.*?)</g, '<time>\n $1\n<')],
    ['times in CDATA', GPX.replace(/<time>(.*?)</g, '<time><![CDATA[$1]]><')],
    ['comments', GPX.replaceAll('<time>', '<!-- <time> --><time>')],
  ])('with %s gives the same run', async (_title, content) => {
    expect(await readContent(content)).toEqual(await readContent(GPX));
  });

  test('is recognised by its content, whatever its extension', async () => {
    const {summary} = await readContent(GPX, 'RUN.FIT');

    expect(summary.distanceMeters).toBe(300);
  });
});

describe('tracks and extensions', () => {
  test('joins several tracks in order of time', async () => {
    const laterTrack = buildGpxTrack([
      buildPoints({startSeconds: 700, startMeters: 1000}),
    ]);
    const gpx = buildGpxDocument(laterTrack + buildGpxTrack([buildPoints()]));

    expect(await readTotals(gpx)).toEqual({
      meters: 600,
      seconds: 200,
      pauseCount: 1,
    });
  });

  test('ignores waypoints and routes beside a track', async () => {
    const extras =
      '<wpt lat="5" lon="5"><time>yesterday</time></wpt><rte><rtept lat="6" lon="6"/></rte>';
    const gpx = buildGpxDocument(extras + buildGpxTrack([buildPoints()]));

    expect((await readTotals(gpx)).meters).toBe(300);
  });

  test("uses the total distance of Garmin's track statistics", async () => {
    const statistics =
      '<extensions><x:TrackStatsExtension><x:Distance>290</x:Distance></x:TrackStatsExtension></extensions>';
    const gpx = buildGpxDocument(buildGpxTrack([buildPoints()], statistics));

    expect((await readTotals(gpx)).meters).toBe(290);
  });

  test.each([
    ['uses', 'http://www.cluetrust.com/XML/GPXDATA/1/0', 200],
    ['ignores', 'http://example.com/other', 300],
  ])(
    '%s a point distance in the namespace %s',
    async (_verb, namespace, expectedMeters) => {
      let pointIndex = 0;
      const gpx = GPX.replace(
        '<gpx ',
        `<gpx xmlns:d="${namespace}" `,
      ).replaceAll(
        '</time>',
        () =>
          `</time><extensions><d:distance>${2 * pointIndex++}</d:distance></extensions>`,
      );

      expect((await readTotals(gpx)).meters).toBe(expectedMeters);
    },
  );
});

describe('a file of several chunks', () => {
  const content = buildGpx(buildPoints({durationSeconds: 4000}));

  test('is read completely', async () => {
    expect(await readTotals(content)).toEqual({
      meters: 12000,
      seconds: 4000,
      pauseCount: 0,
    });
  });

  test('keeps every point whose tag spans two chunks', async () => {
    const spacedContent = content.replaceAll(
      ' lat=',
      ` lat${' '.repeat(500)}=`,
    );

    expect((await readContent(spacedContent)).samples).toHaveLength(4001);
  });

  test('is not read further once onProgress rejects', async () => {
    const file = createFakePickedFile({name: 'run.gpx', content});
    const readBytes = jest.spyOn(file, 'readBytes');

    const result = readActivity(file, {
      runId: 'run-1',
      clock: createFakeClock(),
      onProgress: () => Promise.reject(new Error('cancelled')),
    });

    await expect(result).rejects.toThrow('cancelled');
    expect(readBytes).toHaveBeenCalledTimes(1);
  });
});
