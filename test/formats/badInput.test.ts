import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {formatHeader} from '../../src/formats/backup/backupLines';
import {readActivity} from '../../src/formats/readActivity';
import {createFakeClock} from '../fakes/createFakeClock';
import {buildFit} from './fitFixtures';
import {readContent} from './readContent';
import {
  buildGpx,
  buildGpxDocument,
  buildPoints,
  buildTcx,
  buildTcxDocument,
  buildTcxLap,
} from './xmlFixtures';

const points = buildPoints();
const GPX = buildGpx(points);
const FIT = buildFit({points});

test.each([
  ['a file of 0 bytes', '', 'empty_file'],
  ['a ZIP archive', 'PK\x03\x04\x14\x00', 'zip_archive'],
  ['a compressed GPX', gzipSync(GPX), 'gzip_archive'],
  ['a backup', formatHeader('2026-05-03T07:00:00.000Z'), 'backup_file'],
  ['a CSV file', 'time,lat,lon\n0,52.5,13.4\n', 'unsupported_format'],
  ['a KML file', '<?xml version="1.0"?><kml></kml>', 'unsupported_format'],
  ['a web page', '<!DOCTYPE html><html><br></html>', 'unsupported_format'],
  [
    'an image',
    Uint8Array.of(0xff, 0xd8, 0xff, 0x3c, 0, 0x3e),
    'unsupported_format',
  ],
  [
    'a GPX with a mismatched tag',
    GPX.replace('</time>', '</ele>'),
    'malformed_file',
  ],
  [
    'a GPX with a 2 MB tag',
    buildGpxDocument(`<a ${' '.repeat(2e6)}/>`),
    'malformed_file',
  ],
  [
    'a GPX with a day-first date',
    GPX.replaceAll('2026-05-03', '03/05/2026'),
    'invalid_timestamp',
  ],
  [
    'a GPX with a decimal comma',
    GPX.replace('lon="10"', 'lon="10,5"'),
    'invalid_number',
  ],
  [
    'a GPX route',
    buildGpxDocument('<rte><rtept lat="1" lon="1"/></rte>'),
    'route_only',
  ],
  [
    'a GPX of waypoints',
    buildGpxDocument('<wpt lat="1" lon="1"/>'),
    'no_track_points',
  ],
  [
    'a GPX without times',
    GPX.replace(/<time>.*?<\/time>/g, ''),
    'no_timestamps',
  ],
  [
    'a GPX with one time for all points',
    buildGpx(points.map(point => ({...point, seconds: 0}))),
    'timestamps_do_not_advance',
  ],
  ['a GPX of one point', buildGpx(points.slice(0, 1)), 'no_distance'],
  [
    'a GPX of standing still',
    buildGpx(points.map(point => ({...point, meters: 1}))),
    'no_distance',
  ],
  [
    'a GPX of a drive',
    buildGpx(points.map(({seconds}) => ({seconds, meters: seconds * 25}))),
    'implausible_speed',
  ],
  [
    'a TCX course',
    buildTcxDocument(
      `<Courses><Course>${buildTcxLap({points})}</Course></Courses>`,
    ),
    'route_only',
  ],
  [
    'a TCX workout plan',
    buildTcxDocument('<Workouts><Workout/></Workouts>'),
    'not_an_activity',
  ],
  [
    'a TCX with an impossible total',
    buildTcx({points: [{seconds: 0}, {seconds: 9}], totalMeters: 1e300}),
    'implausible_speed',
  ],
  [
    'a TCX of a month',
    buildTcx({
      points: [{seconds: 0}, {seconds: 3e6}],
      timerSeconds: 3e6,
      totalMeters: 5,
    }),
    'implausible_duration',
  ],
  ['a FIT course', buildFit({points, fileType: 'course'}), 'route_only'],
  [
    'a FIT workout plan',
    buildFit({points: [], fileType: 'workout'}),
    'not_an_activity',
  ],
  ['a FIT activity without records', buildFit({points: []}), 'no_track_points'],
  [
    'a FIT with a changed record',
    FIT.map((byte, index) => (index === 500 ? byte + 1 : byte)),
    'checksum_mismatch',
  ],
  [
    'a FIT with a changed header',
    FIT.map((byte, index) => (index === 2 ? byte + 1 : byte)),
    'checksum_mismatch',
  ],
  ['a FIT that ends in its header', FIT.slice(0, 13), 'truncated_file'],
  ['a FIT that ends in its records', FIT.slice(0, 500), 'truncated_file'],
  ['a FIT that ends in its checksum', FIT.slice(0, -1), 'truncated_file'],
])('refuses %s', async (_title, content, code) => {
  await expect(readContent(content)).rejects.toMatchObject({code});
});

test('refuses a GPX as truncated wherever it ends after its declaration', async () => {
  const lengthArbitrary = fc.integer({
    min: GPX.indexOf('\n'),
    max: GPX.length - 1,
  });

  await fc.assert(
    fc.asyncProperty(lengthArbitrary, async length => {
      await expect(readContent(GPX.slice(0, length))).rejects.toMatchObject({
        code: 'truncated_file',
      });
    }),
    {seed: 1, numRuns: 100},
  );
});

describe('the size limit', () => {
  const options = {runId: 'run-1', clock: createFakeClock()};

  test('refuses a file of one byte over 25 MB without reading it', async () => {
    const file = {sizeBytes: 26_214_401, readBytes: jest.fn()};

    await expect(readActivity(file, options)).rejects.toMatchObject({
      code: 'file_too_large',
      message: expect.stringContaining('larger than 25 MB'),
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('starts to read a file of exactly 25 MB', async () => {
    const readBytes = () => Promise.reject(new Error('read started'));

    await expect(
      readActivity({sizeBytes: 26_214_400, readBytes}, options),
    ).rejects.toThrow('read started');
  });
});
