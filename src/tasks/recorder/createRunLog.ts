import {extendLiveRoute} from '../../domain/liveRoute';
import type {
  Route,
  RunCheckpoint,
  RunHeader,
  RunResult,
  Sample,
} from '../../domain/models';
import type {Repository} from '../../storage/types';
import type {ResumedRun} from './types';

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
  writeCheckpoint(
    state: RunCheckpoint['state'],
    result?: RunResult,
  ): Promise<void>;
}

export function createRunLog(
  repository: Repository,
  start: Omit<ResumedRun, 'state'>,
): RunLog {
  const {header} = start;
  const writer = repository.createCheckpointWriter(header);
  const samples = [...start.samples];
  let {liveRoute} = start;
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

    async writeCheckpoint(state, result) {
      submittedSampleCount = samples.length;
      try {
        await writer.writeCheckpoint(state, samples, result);
        hasWriteFailed = false;
      } catch {
        hasWriteFailed = true;
      }
    },
  };
}
