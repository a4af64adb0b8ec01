import type {Character} from './models';

export const VOICE_TRIGGERS = [
  'start',
  'near30',
  'near10',
  'ahead100',
  'halfway',
  'win',
  'loss',
] as const;
export type VoiceTrigger = (typeof VOICE_TRIGGERS)[number];

export const TONES = [
  'countdown',
  'start',
  'pause',
  'resume',
  'finish',
  'loss',
] as const;
export type Tone = (typeof TONES)[number];

export type BeepCount = 1 | 2 | 3;

/** One item for the audio queue. `volume` is 0 to 1. */
export type Cue =
  | {kind: 'signal'; beepCount: BeepCount; volume: number}
  | {kind: 'tone'; tone: Tone; volume: number}
  | {kind: 'voice'; character: Character; trigger: VoiceTrigger; volume: number}
  | {kind: 'split'; text: string; volume: number};
