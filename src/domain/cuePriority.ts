import type {Cue} from './cues';

const MAX_CUE_WAIT_MS = 5000;

const PRIORITY_BY_KIND: Record<Cue['kind'], number> = {
  tone: 3,
  signal: 2,
  voice: 1,
  split: 0,
};

/** The finish and loss tones, and the win and loss lines. */
function isFinishCue(cue: Cue): boolean {
  return (
    (cue.kind === 'tone' && (cue.tone === 'finish' || cue.tone === 'loss')) ||
    (cue.kind === 'voice' && (cue.trigger === 'win' || cue.trigger === 'loss'))
  );
}

/** A signal or line that is valid only while the race is in progress. */
function isRaceCue(cue: Cue): boolean {
  return cue.kind === 'signal' || (cue.kind === 'voice' && !isFinishCue(cue));
}

export function isTripleSignal(cue: Cue): boolean {
  return cue.kind === 'signal' && cue.beepCount === 3;
}

/** Of the waiting cues, the one with the highest priority starts first. */
export function getCuePriority(cue: Cue): number {
  return PRIORITY_BY_KIND[cue.kind];
}

export function isCueExpired(cue: Cue, waitedMs: number): boolean {
  return (
    waitedMs > MAX_CUE_WAIT_MS && cue.kind !== 'split' && !isFinishCue(cue)
  );
}

/** Whether `newCue` removes `waitingCue` from the queue. */
export function isSupersededBy(waitingCue: Cue, newCue: Cue): boolean {
  const isPauseTone = newCue.kind === 'tone' && newCue.tone === 'pause';
  if (isPauseTone || isFinishCue(newCue)) {
    return isRaceCue(waitingCue);
  }
  return waitingCue.kind === 'signal' && newCue.kind === 'signal';
}

/** Whether `newCue` stops the cue that is playing. */
export function isInterruptedBy(
  playing: {cue: Cue; followsTripleSignal: boolean},
  newCue: Cue,
): boolean {
  const {cue, followsTripleSignal} = playing;
  if (newCue.kind === 'tone' || isFinishCue(newCue)) {
    return isRaceCue(cue);
  }
  const isSpeech =
    cue.kind === 'split' || (cue.kind === 'voice' && !isFinishCue(cue));
  // A split can outlast the 5 s signal interval. Without the exemption after a
  // triple signal, it would restart at every group and never complete.
  return isTripleSignal(newCue) && isSpeech && !followsTripleSignal;
}
