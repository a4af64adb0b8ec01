import type {ProgressPayload, ProgressSurface} from '../../src/services/types';

export interface FakeProgressSurface extends ProgressSurface {
  /** Every payload passed to `showProgress`, in order. */
  payloads: ProgressPayload[];
  /** What the lock screen shows now; null after `clearProgress`. */
  getCurrentPayload(): ProgressPayload | null;
}

export function createFakeProgressSurface(): FakeProgressSurface {
  const payloads: ProgressPayload[] = [];
  let currentPayload: ProgressPayload | null = null;

  return {
    payloads,
    getCurrentPayload: () => currentPayload,
    async showProgress(payload) {
      payloads.push(payload);
      currentPayload = payload;
    },
    async clearProgress() {
      currentPayload = null;
    },
  };
}
