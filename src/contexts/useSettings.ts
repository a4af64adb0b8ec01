import {useCallback} from 'react';
import {showSaveError} from '../components/Toasts';
import type {Settings, Units} from '../domain/models';
import {useTasks} from './TasksContext';
import {useRepositoryState} from './useTaskState';

export function useSettings(): Settings {
  return useRepositoryState(state => state.settings);
}

export function useUnits(): Units {
  return useRepositoryState(state => state.settings.units);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const {repository} = useTasks();
  return useCallback(
    changes => {
      repository.updateSettings(changes).catch(showSaveError);
    },
    [repository],
  );
}
