import type {AppLifecycle} from '../../src/services/types';

export interface FakeLifecycle extends AppLifecycle {
  /** Notifies the listeners only when the value changes. */
  setForeground(isInForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isInForeground: boolean) => void>();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setForeground(nextIsInForeground) {
      if (nextIsInForeground !== isInForeground) {
        isInForeground = nextIsInForeground;
        [...listeners].forEach(listener => listener(isInForeground));
      }
    },
  };
}
