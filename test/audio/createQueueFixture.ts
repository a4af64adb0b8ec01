import {createAudioQueue} from '../../src/tasks/createAudioQueue';
import {createFakeClock} from '../fakes/createFakeClock';

export const buildSignal = (beepCount, volume = 1) => ({
  kind: 'signal',
  beepCount,
  volume,
});
export const buildTone = tone => ({kind: 'tone', tone, volume: 1});
export const buildLine = (trigger, character = 'coach') => ({
  kind: 'voice',
  character,
  trigger,
  volume: 1,
});
export const buildSplit = (text = 'split') => ({
  kind: 'split',
  text,
  volume: 1,
});

/**
 * A queue on an output whose sounds have realistic durations, unlike the shared
 * fake's. `events` holds "<seconds> <name>" for each start, stop and deactivation.
 */
export function createQueueFixture({
  fileMs = 1000,
  lineMs = 3000,
  speechMs = 7000,
  wallTimeMs = 0,
} = {}) {
  const clock = createFakeClock(wallTimeMs);
  const events = [];
  let stopSound = null;

  function logEvent(name) {
    events.push(`${clock.getMonotonicTimeMs() / 1000} ${name}`);
  }

  function playSound(name, durationMs) {
    logEvent(stopSound === null ? name : `overlap ${name}`);
    return new Promise(resolve => {
      const cancelTimer = clock.startTimer(durationMs, () => stopSound());
      stopSound = () => {
        cancelTimer();
        stopSound = null;
        resolve();
      };
    });
  }

  const output = {
    playFile: jest.fn(fileName =>
      playSound(
        fileName.replace('.wav', ''),
        /^(signal|tone)/.test(fileName) ? fileMs : lineMs,
      ),
    ),
    speakText: jest.fn(text => playSound(text, speechMs)),
    stopPlayback() {
      logEvent('stop');
      stopSound?.();
    },
    deactivateSession: () => logEvent('deactivate'),
  };
  const queue = createAudioQueue(output, clock);

  /** Enqueues each `[seconds, ...cues]` step at its time, then drains the queue. */
  async function runSchedule(...steps) {
    for (const [seconds, ...cues] of steps) {
      await clock.advanceTime(seconds * 1000 - clock.getMonotonicTimeMs());
      cues.forEach(cue => queue.enqueueCue(cue));
    }
    await clock.advanceTime(300_000);
    return events;
  }

  return {clock, events, output, queue, runSchedule};
}
