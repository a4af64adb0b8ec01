import fc from 'fast-check';
import type {TrackPoint} from '../../src/domain/models';

export const PROPERTY_OPTIONS = {seed: 20260105, numRuns: 60};

/** A track from `[t, cumMeters]` pairs. */
export function buildTrack(...pairs: [number, number][]): TrackPoint[] {
  return pairs.map(([t, cumMeters]) => ({t, cumMeters}));
}

/** Sparse tracks with standstills. Each distance is a whole number of metres. */
export const trackArbitrary = fc
  .array(
    fc.record({
      seconds: fc.integer({min: 1, max: 200}),
      meters: fc.oneof(
        fc.constantFrom(0, 250, 500),
        fc.integer({min: 1, max: 700}),
      ),
    }),
    {minLength: 1, maxLength: 40, size: 'max'},
  )
  .map(steps => {
    const track = buildTrack([0, 0]);
    steps.forEach(({seconds, meters}, index) => {
      const {t, cumMeters} = track[index];
      track.push({t: t + seconds, cumMeters: cumMeters + meters});
    });
    return track;
  });

/**
 * The reference for property tests, independent of src/: the first and the last
 * time at each whole metre of a `trackArbitrary` track.
 */
export function tabulateMeters(track: TrackPoint[]) {
  const arrivalSeconds = [0];
  const departureSeconds = [0];
  track.slice(1).forEach((to, index) => {
    const from = track[index];
    const stepMeters = to.cumMeters - from.cumMeters;
    for (let meters = 1; meters <= stepMeters; meters += 1) {
      const seconds = from.t + ((to.t - from.t) * meters) / stepMeters;
      arrivalSeconds.push(seconds);
      departureSeconds.push(seconds);
    }
    departureSeconds[to.cumMeters] = to.t;
  });
  return {arrivalSeconds, departureSeconds};
}

/** Counts the reads of `key` on `items`, as a measure of work without a timer. */
export function countReads<Item extends object>(
  items: Item[],
  key: keyof Item,
  consumeItems: (items: Item[]) => unknown,
) {
  let readCount = 0;
  consumeItems(
    items.map(item =>
      Object.defineProperty({...item}, key, {
        get() {
          readCount += 1;
          return item[key];
        },
      }),
    ),
  );
  return readCount;
}
