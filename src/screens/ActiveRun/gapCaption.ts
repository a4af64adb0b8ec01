import {formatTimeDifference} from '../../domain/format';
import type {RaceStatus} from '../../domain/runStatus';

export interface GapCaption {
  title: string;
  detail: string;
}

/** Indexed by `beepCount`. */
const BAND_TITLES = ['ahead', 'ahead', 'closing in', 'right behind you'];

export function getGapCaption(race: RaceStatus, isPaused = false): GapCaption {
  if (race.isShadowBeaten) {
    return {title: 'Shadow beaten', detail: 'keep going'};
  }
  if (race.headStartRemainingSeconds > 0) {
    return {
      title: 'head start',
      detail: `Shadow starts in ${Math.ceil(race.headStartRemainingSeconds)} s`,
    };
  }
  return {
    title:
      race.gapMeters < 0
        ? 'behind'
        : BAND_TITLES[isPaused ? 0 : race.beepCount],
    detail:
      race.gapSeconds === null
        ? ''
        : `about ${formatTimeDifference(race.gapSeconds)}`,
  };
}
