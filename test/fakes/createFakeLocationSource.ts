import type {Fix} from '../../src/domain/models';
import type {LocationError, LocationSource} from '../../src/services/types';

interface Watch {
  onFix(fix: Fix): void;
  onError(error: LocationError): void;
}

export interface FakeLocationSource extends LocationSource {
  /** Drops the fix when no watch is active. */
  emitFix(fix: Fix): void;
  emitError(error: LocationError): void;
  isWatching(): boolean;
  /** The number of `startWatch` calls so far. */
  getStartCount(): number;
}

export function createFakeLocationSource(): FakeLocationSource {
  let activeWatch: Watch | null = null;
  let startCount = 0;

  return {
    startWatch(onFix, onError) {
      if (activeWatch) {
        throw new Error('startWatch was called while a watch is active');
      }
      const watch = {onFix, onError};
      activeWatch = watch;
      startCount += 1;
      return () => {
        if (activeWatch === watch) {
          activeWatch = null;
        }
      };
    },
    emitFix: fix => activeWatch?.onFix(fix),
    emitError: error => activeWatch?.onError(error),
    isWatching: () => activeWatch !== null,
    getStartCount: () => startCount,
  };
}
