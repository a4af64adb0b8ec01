import fc from 'fast-check';
import {TONES, VOICE_TRIGGERS} from '../../src/domain/cues';
import {
  buildLine,
  buildSignal,
  buildSplit,
  buildTone,
  createQueueFixture,
} from './createQueueFixture';

const cueArbitrary = fc.oneof(
  fc.constantFrom(1, 2, 3).map(beepCount => buildSignal(beepCount)),
  fc.constantFrom(...TONES).map(tone => buildTone(tone)),
  fc.constantFrom(...VOICE_TRIGGERS).map(trigger => buildLine(trigger)),
  fc.constant(buildSplit()),
);

const scheduleArbitrary = fc
  .array(fc.tuple(fc.integer({min: 0, max: 30}), cueArbitrary), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  })
  .map(steps => steps.sort(([first], [second]) => first - second));

function checkSchedules(checkResult) {
  return fc.assert(
    fc.asyncProperty(scheduleArbitrary, async steps => {
      const events = await createQueueFixture().runSchedule(...steps);
      checkResult(
        events.map(event => event.replace(/^\S+ /, '')),
        steps.map(([, cue]) => cue),
      );
    }),
    {seed: 3, numRuns: 100},
  );
}

function countCompletedPlays(eventNames, pattern) {
  return eventNames.filter(
    (name, index) => pattern.test(name) && eventNames[index + 1] !== 'stop',
  ).length;
}

test('never plays two cues at once', () =>
  checkSchedules(eventNames => {
    expect(eventNames.join()).not.toContain('overlap');
  }));

test('ends with the audio session deactivated', () =>
  checkSchedules(eventNames => {
    expect(eventNames.at(-1)).toBe('deactivate');
  }));

test('completes each split exactly once', () =>
  checkSchedules((eventNames, cues) => {
    const splits = cues.filter(cue => cue.kind === 'split');
    expect(countCompletedPlays(eventNames, /split/)).toBe(splits.length);
  }));

test('completes each finish cue exactly once', () =>
  checkSchedules((eventNames, cues) => {
    const pattern = /finish|win|loss/;
    const finishCues = cues.filter(cue =>
      pattern.test(cue.tone ?? cue.trigger),
    );
    expect(countCompletedPlays(eventNames, pattern)).toBe(finishCues.length);
  }));
