import {useStore} from 'zustand';
import type {RepositoryState} from '../storage/types';
import type {LocationState, RecorderState} from '../tasks/types';
import {useTasks} from './TasksContext';

// Each hook renders its component again only when the selected value changes.

export function useRepositoryState<Value>(
  selectValue: (state: RepositoryState) => Value,
): Value {
  return useStore(useTasks().repository.store, selectValue);
}

export function useRecorderState<Value>(
  selectValue: (state: RecorderState) => Value,
): Value {
  return useStore(useTasks().recorder.store, selectValue);
}

export function useLocationState<Value>(
  selectValue: (state: LocationState) => Value,
): Value {
  return useStore(useTasks().locationMonitor.store, selectValue);
}
