import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {replayFile} from '../../scripts/replay/replayFile';
import {buildFix, getLatitude, START_MS} from '../run/createRunDriver';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const COMMAND_TIMEOUT_MS = 60_000;
const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
afterAll(() => rmSync(directory, {recursive: true}));

function buildFixes(seconds: number, speed: number) {
  return Array.from({length: seconds + 1}, (_, second) =>
    buildFix(START_MS + second * 1000, second * speed, speed),
  );
}

function replayText(text: string, fileName = 'run.json') {
  writeFileSync(path.join(directory, fileName), text);
  return replayFile(fileName, directory);
}

function replayJson(recording: unknown) {
  return replayText(JSON.stringify(recording));
}

test('reports the totals, splits and bests of a free run', async () => {
  expect(await replayJson({fixes: buildFixes(520, 4)})).toEqual({
    file: 'run.json',
    outcome: 'free',
    distanceMeters: 2080,
    movingSeconds: 520,
    finalGapMeters: null,
    splitSeconds: [250, 250],
    fastestSecondsByDistance: {1000: 250, 1609: 402.336},
  });
});

test('races shadowFixes with the default head start', async () => {
  const recording = {fixes: buildFixes(60, 3), shadowFixes: buildFixes(90, 3)};
  expect(await replayJson(recording)).toMatchObject({
    outcome: 'win',
    finalGapMeters: 15,
  });
});

test('stops at a loss', async () => {
  const report = await replayJson({
    shadowDelaySeconds: 0,
    fixes: buildFixes(60, 2.5),
    shadowFixes: buildFixes(90, 3),
  });
  expect(report).toMatchObject({outcome: 'loss', movingSeconds: 11});
});

test.each([
  [{startTimestamp: START_MS + 10_000}, {movingSeconds: 90}],
  [{targetMeters: 100}, {distanceMeters: 100}],
  [{targetSeconds: 60}, {movingSeconds: 60}],
])('applies %j', async (options, expectedReport) => {
  const report = await replayJson({...options, fixes: buildFixes(100, 3)});
  expect(report).toMatchObject(expectedReport);
});

test('counts a standstill with autoPause false', async () => {
  const report = await replayJson({autoPause: false, fixes: buildFixes(60, 0)});
  expect(report).toMatchObject({movingSeconds: 60});
});

test.each([null, undefined])('reads speed %s as unknown', async speed => {
  const fixes = buildFixes(20, 3).map(fix => ({...fix, speed}));
  expect(await replayJson({fixes})).toMatchObject({distanceMeters: 60});
});

test.each([
  null,
  {},
  {...buildFix(START_MS + 5500, 0, 3), latitude: 'north'},
  {...buildFix(0, 0, 3), timestamp: 1e300},
])('drops the fix %j', async badFix => {
  const fixes: unknown[] = buildFixes(20, 3);
  fixes.splice(6, 0, badFix);
  expect(await replayJson({fixes})).toMatchObject({
    distanceMeters: 60,
    movingSeconds: 20,
  });
});

test('reads a recording with a byte order mark', async () => {
  const text = `\uFEFF${JSON.stringify({fixes: buildFixes(20, 3)})}`;
  expect(await replayText(text, 'RUN.JSON')).toMatchObject({movingSeconds: 20});
});

test.each([
  ['{', 'recording: Invalid JSON'],
  ['{}', 'fixes: '],
  ['{"fixes": []}', 'fixes: No fix was accepted'],
  ['{"fixes": [], "shadowFixes": [{}]}', 'shadowFixes: No fix was accepted'],
  ['{"fixes": [], "autoPause": "yes"}', 'autoPause: '],
  ['{"fixes": [], "shadowDelaySeconds": -1}', 'shadowDelaySeconds: '],
  ['{"fixes": [], "targetMeters": 99}', 'targetMeters: '],
])('reports an error for %s', async (text, expectedError) => {
  expect(await replayText(text)).toEqual({
    file: 'run.json',
    error: expect.stringContaining(expectedError),
  });
});

test('imports an activity file with an upper-case extension', async () => {
  const points = Array.from(
    {length: 11},
    (_, index) =>
      `<trkpt lat="${getLatitude(index * 30)}" lon="13.4"><time>${new Date(START_MS + index * 10_000).toISOString()}</time></trkpt>`,
  );
  const gpx = `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
  expect(await replayText(gpx, 'run.GPX')).toMatchObject({
    distanceMeters: 300,
    movingSeconds: 100,
  });
});

test('starts an import error with its code', async () => {
  expect(await replayText('', 'run.fit')).toMatchObject({
    error: expect.stringMatching(/^empty_file: /),
  });
});

test(
  'the command prints a line per relative path and continues after an error',
  () => {
    const recording = JSON.stringify({fixes: buildFixes(20, 3)});
    writeFileSync(path.join(directory, 'good.json'), recording);
    const npmArguments = ['--prefix', PROJECT_DIRECTORY, 'run', '--silent'];
    const output = execFileSync(
      'npm',
      [...npmArguments, 'replay', '--', 'missing.json', 'good.json'],
      {cwd: directory, encoding: 'utf8'},
    );
    const reports = output.trim().split('\n');
    expect(reports.map(line => JSON.parse(line))).toMatchObject([
      {file: 'missing.json', error: expect.stringContaining('ENOENT')},
      {file: 'good.json', distanceMeters: 60},
    ]);
  },
  COMMAND_TIMEOUT_MS,
);
