import {getSignalFileName, getToneFileName} from '../assets/audioFiles';
import {getVoiceLines} from '../assets/voiceLines';
import {
  getCuePriority,
  isCueExpired,
  isInterruptedBy,
  isSupersededBy,
  isTripleSignal,
} from '../domain/cuePriority';
import {MIN_SIGNAL_INTERVAL_MS} from '../domain/run/signals';
import type {BeepCount, Cue, VoiceTrigger} from '../domain/cues';
import type {Character} from '../domain/models';
import type {AudioOutput, Clock, Unsubscribe} from '../services/types';
import type {AudioQueue} from './types';

// Every file is shorter than 4 s, and a split takes under 10 s to speak.
const FILE_TIMEOUT_MS = 6000;
const SPEECH_TIMEOUT_MS = 15_000;

interface WaitingCue {
  cue: Cue;
  enqueuedAtMs: number;
}

interface Playback {
  cue: Cue;
  followsTripleSignal: boolean;
  cancelTimeout: Unsubscribe;
}

export function createAudioQueue(
  output: AudioOutput,
  clock: Clock,
): AudioQueue {
  let waitingCues: WaitingCue[] = [];
  let playback: Playback | null = null;
  /** The cue that started last; null while the audio session is inactive. */
  let latestCue: Cue | null = null;
  let latestSignal: {beepCount: BeepCount; startedAtMs: number} | null = null;
  const idleCallbacks: (() => void)[] = [];
  const nextLineIndexes = new Map<string, number>();
  // Varies per launch; otherwise each day's race would open with the same line.
  const firstLineIndex = Math.floor(clock.getWallTimeMs());

  /** Rotates through the lines, so that none plays twice in succession. */
  function selectVoiceFile(
    character: Character,
    trigger: VoiceTrigger,
  ): string {
    const lines = getVoiceLines(character, trigger);
    const key = `${character}/${trigger}`;
    const index = (nextLineIndexes.get(key) ?? firstLineIndex) % lines.length;
    nextLineIndexes.set(key, index + 1);
    return lines[index].file;
  }

  async function playCue(cue: Cue): Promise<void> {
    switch (cue.kind) {
      case 'signal':
        return output.playFile(getSignalFileName(cue.beepCount), cue.volume);
      case 'tone':
        return output.playFile(getToneFileName(cue.tone), cue.volume);
      case 'voice':
        return output.playFile(
          selectVoiceFile(cue.character, cue.trigger),
          cue.volume,
        );
      case 'split':
        return output.speakText(cue.text, cue.volume);
    }
  }

  function startPlayback(cue: Cue): void {
    const timeoutMs =
      cue.kind === 'split' ? SPEECH_TIMEOUT_MS : FILE_TIMEOUT_MS;
    const started: Playback = {
      cue,
      followsTripleSignal: latestCue !== null && isTripleSignal(latestCue),
      cancelTimeout: clock.startTimer(timeoutMs, () => {
        stopPlayback();
        advanceQueue();
      }),
    };
    playback = started;
    latestCue = cue;
    if (cue.kind === 'signal') {
      const startedAtMs = clock.getMonotonicTimeMs();
      latestSignal = {beepCount: cue.beepCount, startedAtMs};
    }

    function handleEnd(): void {
      if (playback === started) {
        started.cancelTimeout();
        playback = null;
        advanceQueue();
      }
    }
    // A cue that cannot start, such as a missing file, is skipped silently.
    playCue(cue).then(handleEnd, handleEnd);
  }

  function stopPlayback(): void {
    if (playback !== null) {
      playback.cancelTimeout();
      playback = null;
      output.stopPlayback();
    }
  }

  function advanceQueue(): void {
    if (playback !== null) {
      return;
    }
    const nowMs = clock.getMonotonicTimeMs();
    waitingCues = waitingCues.filter(
      ({cue, enqueuedAtMs}) => !isCueExpired(cue, nowMs - enqueuedAtMs),
    );
    const next = waitingCues.shift();
    if (next !== undefined) {
      startPlayback(next.cue);
      return;
    }
    if (latestCue !== null) {
      latestCue = null;
      output.deactivateSession();
    }
    idleCallbacks.splice(0).forEach(callback => callback());
  }

  /** Inserts `cue` after all waiting cues of the same or a higher priority. */
  function insertCue(cue: Cue): void {
    const precedingCount = waitingCues.filter(
      waiting => getCuePriority(waiting.cue) >= getCuePriority(cue),
    ).length;
    const enqueuedAtMs = clock.getMonotonicTimeMs();
    waitingCues.splice(precedingCount, 0, {cue, enqueuedAtMs});
  }

  /**
   * A group that speech has delayed can start just before the next one is due,
   * and two single signals in succession would sound like a double signal.
   */
  function isEarlySignalRepeat(cue: Cue): boolean {
    return (
      cue.kind === 'signal' &&
      latestSignal !== null &&
      cue.beepCount <= latestSignal.beepCount &&
      clock.getMonotonicTimeMs() - latestSignal.startedAtMs <
        MIN_SIGNAL_INTERVAL_MS
    );
  }

  function enqueueCue(cue: Cue): void {
    // A cue at volume 0 would only duck the runner's music.
    if (cue.volume <= 0 || isEarlySignalRepeat(cue)) {
      return;
    }
    waitingCues = waitingCues.filter(
      waiting => !isSupersededBy(waiting.cue, cue),
    );
    if (playback !== null && isInterruptedBy(playback, cue)) {
      if (playback.cue.kind === 'split') {
        insertCue(playback.cue);
      }
      stopPlayback();
    }
    insertCue(cue);
    // Deferred, so that the cues of one fix start in priority order.
    Promise.resolve().then(advanceQueue);
  }

  function previewCue(cue: Cue): void {
    waitingCues = [];
    stopPlayback();
    startPlayback(cue);
  }

  async function waitUntilIdle(): Promise<void> {
    if (playback !== null || waitingCues.length > 0) {
      await new Promise<void>(resolve => idleCallbacks.push(resolve));
    }
  }

  return {enqueueCue, previewCue, waitUntilIdle};
}
