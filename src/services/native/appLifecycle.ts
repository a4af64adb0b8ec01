import {AppState} from 'react-native';
import type {AppLifecycle} from '../types';

// 'inactive' counts as foreground: iOS reports it under a permission prompt
// and under Control Centre, while the app is still visible.
function isForegroundState(state: string | null | undefined): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isInForeground = isForegroundState(state);
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
};
