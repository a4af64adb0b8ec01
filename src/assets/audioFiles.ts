import {TONES} from '../domain/cues';
import {VOICE_LINES} from './voiceLines';
import type {BeepCount, Tone} from '../domain/cues';

export const BEEP_COUNTS: readonly BeepCount[] = [1, 2, 3];

export function getSignalFileName(beepCount: BeepCount): string {
  return `signal-${beepCount}.wav`;
}

export function getToneFileName(tone: Tone): string {
  return `tone-${tone}.wav`;
}

/** Every WAV file in src/assets/audio. */
export const AUDIO_FILE_NAMES: string[] = [
  ...BEEP_COUNTS.map(getSignalFileName),
  ...TONES.map(getToneFileName),
  ...VOICE_LINES.map(line => line.file),
];
