import type {HapticEvent, Haptics} from '../../src/services/types';

export interface FakeHaptics extends Haptics {
  events: HapticEvent[];
}

export function createFakeHaptics(): FakeHaptics {
  const events: HapticEvent[] = [];
  return {
    events,
    playHaptic(event) {
      events.push(event);
    },
  };
}
