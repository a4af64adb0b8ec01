import {useMemo} from 'react';
import type {RunRecord, RunSummary} from '../domain/models';
import {useTasks} from './TasksContext';
import {useLoadedRecord, type LoadedRecord} from './useLoadedRecord';
import {useRepositoryState} from './useTaskState';

/** Newest first. */
export function useRuns(): RunSummary[] {
  return useRepositoryState(state => state.runs);
}

export function useRun(runId: string | null): RunSummary | undefined {
  const runs = useRuns();
  return useMemo(() => runs.find(run => run.id === runId), [runs, runId]);
}

export function useRunRecord(runId: string): LoadedRecord<RunRecord> {
  return useLoadedRecord(useTasks().repository.loadRun, runId);
}
