import {getSplit} from '../../domain/analysis/splits';
import {getSignalVolume} from '../../domain/run/signals';
import {formatSplitAnnouncement} from '../../domain/splitAnnouncement';
import type {Cue, Tone} from '../../domain/cues';
import type {Character, Sample, Settings} from '../../domain/models';
import type {RunEffect} from '../../domain/run/types';
import type {HapticEvent} from '../../services/types';
import type {RecorderDependencies} from './types';

const HAPTIC_BY_TONE: Record<Tone, HapticEvent | null> = {
  countdown: null,
  start: 'start',
  resume: 'start',
  pause: 'pause',
  finish: 'finish',
  loss: 'finish',
};

interface CueContext {
  /** Null in a free run. */
  character: Character | null;
  samples: readonly Sample[];
}

function createSplitCue(
  effect: Extract<RunEffect, {kind: 'split'}>,
  samples: readonly Sample[],
  settings: Settings,
): Cue | null {
  const {units, voiceOn, spokenSplitsOn, maxVolume} = settings;
  if (!voiceOn || !spokenSplitsOn || effect.units !== units) {
    return null;
  }
  const split = getSplit(samples, units, effect.splitNumber);
  return (
    split && {
      kind: 'split',
      text: formatSplitAnnouncement({...effect, split}),
      volume: maxVolume,
    }
  );
}

function createCue(
  effect: RunEffect,
  {character, samples}: CueContext,
  settings: Settings,
): Cue | null {
  const volume = settings.maxVolume;
  switch (effect.kind) {
    case 'tone':
      return {...effect, volume};
    case 'signal':
      return {
        kind: 'signal',
        beepCount: effect.beepCount,
        volume: getSignalVolume(effect.gapMeters, volume),
      };
    case 'voice':
      return settings.voiceOn && character
        ? {...effect, character, volume}
        : null;
    case 'split':
      return createSplitCue(effect, samples, settings);
    case 'sample':
    case 'finish':
      return null;
  }
}

/** Plays the sounds and haptics of `effects` with the current settings. */
export function playCues(
  {services, repository, audioQueue}: RecorderDependencies,
  effects: readonly RunEffect[],
  context: CueContext,
): void {
  const {settings} = repository.store.getState();
  for (const effect of effects) {
    const cue = createCue(effect, context, settings);
    if (cue) {
      audioQueue.enqueueCue(cue);
    }
    const hapticEvent = effect.kind === 'tone' && HAPTIC_BY_TONE[effect.tone];
    if (hapticEvent) {
      services.haptics.playHaptic(hapticEvent);
    }
  }
}
