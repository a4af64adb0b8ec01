import {useMemo} from 'react';
import {groupRacesByShadow} from '../domain/analysis/shadowHistory';
import type {RunSummary, ShadowRecord, ShadowSummary} from '../domain/models';
import {useTasks} from './TasksContext';
import {useLoadedRecord, type LoadedRecord} from './useLoadedRecord';
import {useRuns} from './useRuns';
import {useRepositoryState} from './useTaskState';

export function useShadows(): ShadowSummary[] {
  return useRepositoryState(state => state.shadows);
}

export function useShadow(shadowId: string | null): ShadowSummary | undefined {
  return useRepositoryState(state =>
    state.shadows.find(shadow => shadow.id === shadowId),
  );
}

export function useShadowRecord(shadowId: string): LoadedRecord<ShadowRecord> {
  return useLoadedRecord(useTasks().repository.loadShadow, shadowId);
}

/** Races by Shadow id, newest first. */
export function useRacesByShadow(): Map<string, RunSummary[]> {
  const runs = useRuns();
  return useMemo(() => groupRacesByShadow(runs), [runs]);
}
