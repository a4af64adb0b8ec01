import type {AudioOutput, Clock} from '../../src/services/types';

const SOUND_DURATION_MS = 1000;

interface AudioPlay {
  kind: 'file' | 'speech';
  /** The file name or the spoken text. */
  content: string;
  volume: number;
  /** Monotonic time. */
  startTimeMs: number;
}

export interface FakeAudioOutput extends AudioOutput {
  plays: AudioPlay[];
  isPlaying(): boolean;
  /** True from a play until `deactivateSession`, while other audio is ducked. */
  isSessionActive(): boolean;
}

export function createFakeAudioOutput(clock: Clock): FakeAudioOutput {
  const plays: AudioPlay[] = [];
  let endCurrentSound: (() => void) | null = null;
  let isSessionActive = false;

  function playSound(
    kind: AudioPlay['kind'],
    content: string,
    volume: number,
  ): Promise<void> {
    endCurrentSound?.();
    plays.push({
      kind,
      content,
      volume,
      startTimeMs: clock.getMonotonicTimeMs(),
    });
    isSessionActive = true;
    return new Promise(resolve => {
      const cancelTimer = clock.startTimer(SOUND_DURATION_MS, () =>
        endCurrentSound?.(),
      );
      endCurrentSound = () => {
        cancelTimer();
        endCurrentSound = null;
        resolve();
      };
    });
  }

  return {
    plays,
    playFile: (fileName, volume) => playSound('file', fileName, volume),
    speakText: (text, volume) => playSound('speech', text, volume),
    stopPlayback: () => endCurrentSound?.(),
    deactivateSession() {
      isSessionActive = false;
    },
    isPlaying: () => endCurrentSound !== null,
    isSessionActive: () => isSessionActive,
  };
}
