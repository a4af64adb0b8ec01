import {getEndSeconds, getTotalMeters} from '../../domain/analysis/trackEnd';
import {createRunState} from '../../domain/run/createRunState';
import {stepRun} from '../../domain/run/stepRun';
import {runInTimeSlices} from '../../services/runInTimeSlices';
import {createFinishedRecordIncrementally} from './createFinishedRecordIncrementally';
import type {Incremental} from '../../domain/incremental';
import type {RunCheckpoint, RunRecord, ShadowRecord} from '../../domain/models';
import type {ClockReading} from '../../domain/run/runClock';
import type {Repository} from '../../storage/types';
import type {RecoverableRun} from '../types';
import type {RecorderDependencies} from './types';

export interface RecoveredRun {
  checkpoint: RunCheckpoint;
  shadow: ShadowRecord | null;
}

export function summarizeCheckpoint({
  header,
  samples,
}: RunCheckpoint): RecoverableRun {
  return {
    runId: header.id,
    startedAt: header.startedAt,
    utcOffsetMinutes: header.utcOffsetMinutes,
    shadowId: header.shadowId,
    distanceMeters: getTotalMeters(samples),
    movingSeconds: getEndSeconds(samples),
  };
}

/** Commits each run that finished in an earlier process, with its result. */
export async function commitFinishedCheckpoints(
  {repository, services}: RecorderDependencies,
  checkpoints: readonly RunCheckpoint[],
): Promise<void> {
  for (const {header, samples, result} of checkpoints) {
    if (result) {
      const {shadowId} = header;
      const shadow = shadowId ? await repository.loadShadow(shadowId) : null;
      const record = await runInTimeSlices(
        createFinishedRecordIncrementally({header, result, samples, shadow}),
        services.clock,
      );
      await repository.commitFinishedRun(record);
    }
  }
}

/** A race whose Shadow is deleted or unreadable continues as a free run. */
export async function loadRecoveredRun(
  repository: Repository,
  checkpoint: RunCheckpoint,
): Promise<RecoveredRun> {
  const {header} = checkpoint;
  const shadow = header.shadowId
    ? await repository.loadShadow(header.shadowId).catch(() => null)
    : null;
  const shadowId = shadow && shadow.summary.id;
  return {checkpoint: {...checkpoint, header: {...header, shadowId}}, shadow};
}

/** A manual finish at the last sample, without cues. Null without a sample. */
export function finishRecoveredRun(
  {checkpoint: {header, samples}, shadow}: RecoveredRun,
  reading: ClockReading,
): Incremental<RunRecord> | null {
  const state = createRunState(
    {plan: header, shadowTrack: shadow && shadow.track},
    reading,
    samples.at(-1),
  );
  const {effects} = stepRun(state, {kind: 'finish', ...reading});
  const result = effects.find(effect => effect.kind === 'finish')?.result;
  return result
    ? createFinishedRecordIncrementally({header, result, samples, shadow})
    : null;
}
