import {readActivity} from '../../src/formats/readActivity';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakePickedFile} from '../fakes/createFakeFiles';

/** Reads `content` on a phone whose UTC offset is +60 minutes. */
export function readContent(content: string | Uint8Array, name = 'run.gpx') {
  return readActivity(createFakePickedFile({name, content}), {
    runId: 'run-1',
    clock: {...createFakeClock(), getUtcOffsetMinutes: () => 60},
  });
}

/** The totals of the imported run, rounded to whole metres and seconds. */
export async function readTotals(content: string | Uint8Array) {
  const {summary, samples} = await readContent(content);
  return {
    meters: Math.round(summary.distanceMeters),
    seconds: Math.round(summary.movingSeconds),
    pauseCount: samples[samples.length - 1].segmentIndex,
  };
}
