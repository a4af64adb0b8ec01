import {
  INITIAL_VOICE_STATE,
  updateVoice,
} from '../../src/domain/run/voiceTriggers';
import {buildSteadyTrack, startRace, startRun} from './createRunDriver';

function getTriggers(gaps: number[], intervalMs = 20_000) {
  let voice = INITIAL_VOICE_STATE;
  return gaps.flatMap((gapMeters, index) => {
    const input = {gapMeters, progressFraction: 0, isShadowBeaten: false};
    const update = updateVoice(voice, input, index * intervalMs);
    voice = update.voice;
    return update.dueTrigger ?? [];
  });
}

test.each([
  [[40, 30], ['near30']],
  [[40, 30.01], []],
  [[39.99, 30], []],
  [[40, 30, 39.99, 30], ['near30']],
  [
    [40, 30, 40, 30],
    ['near30', 'near30'],
  ],
  [[20, 10], ['near10']],
  [[20, 10.01], []],
  [[19.99, 10], []],
  [[40, 5], ['near10']],
  [[0, 100], ['ahead100']],
  [[0, 99.99], []],
  [[0, 100, 70, 100], ['ahead100']],
  [
    [0, 100, 69.99, 100],
    ['ahead100', 'ahead100'],
  ],
])('gaps %j trigger %j', (gaps, expectedTriggers) => {
  expect(getTriggers(gaps)).toEqual(expectedTriggers);
});

test('speaks a line 20 s after the previous one', () => {
  expect(getTriggers([40, 30, 10], 20_000)).toEqual(['near30', 'near10']);
});

test('drops a line within 20 s of the previous one, and does not retry it', () => {
  expect(getTriggers([40, 30, 10, 10], 19_999)).toEqual(['near30']);
});

test('counts the start line towards the 20 s limit', () => {
  const run = startRace({endMode: 'distance', targetMeters: 100});
  run.moveRunner(30, 3);
  expect(run.getTriggers()).toEqual(['start']);
});

test('speaks the win line within 20 s of the previous one', () => {
  const run = startRace();
  run.moveRunner(5, 3);
  run.sendAction({kind: 'finish'});
  expect(run.getTriggers()).toEqual(['start', 'win']);
});

test.each([
  ["the Shadow's distance", {shadowTrack: buildSteadyTrack(300)}, 50],
  ['a distance target', {targetMeters: 360}, 60],
  ['a time target', {targetSeconds: 140}, 70],
])('speaks halfway once, at half of %s', (_title, options, elapsedSeconds) => {
  const run = startRace(options);
  run.moveRunner(99, 3);
  expect(run.getEffects('voice').slice(1)).toMatchObject([
    {trigger: 'halfway', elapsedSeconds},
  ]);
});

test('speaks halfway once when an auto-pause is backdated across it', () => {
  const run = startRace({targetSeconds: 120});
  run.moveRunner(55, 3);
  run.moveRunner(60, 0);
  run.moveRunner(30, 3);
  expect(run.getTriggers()).toEqual(['start', 'halfway']);
});

test('speaks no near line once the Shadow is beaten', () => {
  const run = startRace({shadowTrack: buildSteadyTrack(300), autoPause: false});
  run.moveRunner(86, 3.5);
  run.moveRunner(60, 0);
  expect(run.getTriggers()).toEqual(['start', 'halfway']);
});

test('speaks no line in a free run', () => {
  const run = startRun({targetSeconds: 60});
  run.moveRunner(60, 3);
  expect(run.getTriggers()).toEqual([]);
});
