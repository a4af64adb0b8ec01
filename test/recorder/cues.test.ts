import {launchRecorder} from './launchRecorder';
import type {Settings} from '../../src/domain/models';

async function getSplitTexts(settings: Partial<Settings>) {
  const app = await launchRecorder();
  await app.startRun();
  await app.repository.updateSettings(settings);
  await app.moveRunner(170, 10);
  return app.audio.plays
    .filter(play => play.kind === 'speech')
    .map(play => play.content);
}

test("plays tones, signals and the character's lines in a race", async () => {
  const app = await launchRecorder();
  await app.startRace();
  await app.moveRunner(12);
  await app.recorder.finishRun();
  await app.clock.advanceTime(5000);
  expect(app.getSounds().slice(3)).toEqual([
    'tone-start',
    'rival-start',
    'signal-2',
    'tone-finish',
    'rival-win',
  ]);
});

test('plays tones and signals but no line with voice off', async () => {
  const app = await launchRecorder();
  await app.repository.updateSettings({voiceOn: false});
  await app.startRace();
  await app.moveRunner(12);
  expect(app.getSounds().slice(3)).toEqual(['tone-start', 'signal-2']);
});

test('applies a volume ceiling that changed during the race', async () => {
  const app = await launchRecorder();
  await app.startRace();
  await app.repository.updateSettings({maxVolume: 0.5});
  await app.moveRunner(10);
  expect(app.audio.plays.at(-1)?.volume).toBeCloseTo(0.35);
});

test('speaks each kilometre of a free run', async () => {
  expect(await getSplitTexts({})).toEqual([
    'Kilometre 1 in 1 minute 40 seconds.',
  ]);
});

test('speaks miles when the unit is miles', async () => {
  expect(await getSplitTexts({units: 'mi'})).toEqual([
    'Mile 1 in 2 minutes 41 seconds.',
  ]);
});

test.each([{voiceOn: false}, {spokenSplitsOn: false}])(
  'speaks no split with %j',
  async settings => {
    expect(await getSplitTexts(settings)).toEqual([]);
  },
);

test('speaks the split of a target finish after the win line', async () => {
  const app = await launchRecorder();
  await app.startRace({endMode: 'distance', targetMeters: 1000});
  await app.moveRunner(105, 10);
  expect(app.getSounds().slice(-3)).toEqual([
    'tone-finish',
    'rival-win',
    'Kilometre 1 in 1 minute 40 seconds. 715 metres ahead.',
  ]);
});

test('plays haptics for start, pause, resume and finish', async () => {
  const app = await launchRecorder();
  await app.startRun();
  app.recorder.pauseRun();
  app.recorder.resumeRun();
  await app.recorder.finishRun();
  expect(app.haptics.events).toEqual(['start', 'pause', 'start', 'finish']);
});
