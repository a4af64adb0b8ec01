import type {Position} from '../../src/domain/models';

const STORAGE_KEY = 'preview.reloadState';

/** Keeps a sped-up clock and the runner from jumping back on a page reload. */
export interface ReloadState {
  wallTimeMs: number;
  runnerPosition?: Position;
}

export function loadReloadState(): ReloadState {
  const saved: Partial<ReloadState> = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  );
  return {...saved, wallTimeMs: Math.max(Date.now(), saved.wallTimeMs ?? 0)};
}

export function saveReloadState(state: ReloadState): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
