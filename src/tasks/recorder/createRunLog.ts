import {EMPTY_LIVE_ROUTE, extendLiveRoute} from '../../domain/route';
import type {
  Route,
  RunCheckpoint,
  RunHeader,
  Sample,
} from '../../domain/models';
import type {Repository} from '../../storage/types';

const CHECKPOINT_SAMPLE_COUNT = 10;

/** The samples of a run that has started, in memory and in storage. */
export interface RunLog {
  header: RunHeader;
  samples: readonly Sample[];
  getRoute(): Route;
  appendSample(sample: Sample): void;
  isCheckpointDue(): boolean;
  /** True from a failed checkpoint until the next successful one. */
  hasWriteFailed(): boolean;
  /** Never rejects. */
  writeCheckpoint(state: RunCheckpoint['state']): Promise<void>;
}

export function createRunLog(
  repository: Repository,
  header: RunHeader,
  storedSamples: readonly Sample[],
): RunLog {
  const writer = repository.createCheckpointWriter(header);
  const samples = [...storedSamples];
  let liveRoute = samples.reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);
  let submittedSampleCount = samples.length;
  let hasWriteFailed = false;

  return {
    header,
    samples,
    getRoute: () => liveRoute.route,
    isCheckpointDue: () =>
      samples.length - submittedSampleCount >= CHECKPOINT_SAMPLE_COUNT,
    hasWriteFailed: () => hasWriteFailed,

    appendSample(sample) {
      samples.push(sample);
      liveRoute = extendLiveRoute(liveRoute, sample);
    },

    async writeCheckpoint(state) {
      submittedSampleCount = samples.length;
      try {
        await writer.writeCheckpoint(state, samples);
        hasWriteFailed = false;
      } catch {
        hasWriteFailed = true;
      }
    },
  };
}
