import {formatCount} from './format';
import type {Split} from './analysis/splits';
import type {Units} from './models';

const SPOKEN_UNIT_NAMES: Record<Units, string> = {km: 'Kilometre', mi: 'Mile'};

/** "5 minutes 26 seconds". Rounds as Result does; omits parts that are 0. */
function formatSpokenDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const parts = [
    {count: Math.floor(wholeSeconds / 3600), noun: 'hour'},
    {count: Math.floor(wholeSeconds / 60) % 60, noun: 'minute'},
    {count: wholeSeconds % 60, noun: 'second'},
  ];
  return parts
    .filter(part => part.count > 0)
    .map(part => formatCount(part.count, part.noun))
    .join(' ');
}

function formatSpokenGap(gapMeters: number): string {
  const wholeMeters = Math.round(Math.abs(gapMeters));
  if (wholeMeters === 0) {
    return 'Level with your Shadow.';
  }
  const direction = gapMeters > 0 ? 'ahead' : 'behind';
  return `${formatCount(wholeMeters, 'metre')} ${direction}.`;
}

/** The text to speak for a completed split. `gapMeters` is null in a free run. */
export function formatSplitAnnouncement(input: {
  split: Split;
  movingSeconds: number;
  gapMeters: number | null;
  units: Units;
}): string {
  const {split, movingSeconds, gapMeters, units} = input;
  const splitName = `${SPOKEN_UNIT_NAMES[units]} ${split.number}`;
  const sentences = [`${splitName} in ${formatSpokenDuration(split.seconds)}.`];
  // At the first split, the total equals the split time.
  if (split.number > 1) {
    sentences.push(`Total ${formatSpokenDuration(movingSeconds)}.`);
  }
  if (gapMeters !== null) {
    sentences.push(formatSpokenGap(gapMeters));
  }
  return sentences.join(' ');
}
