import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** `payloadJson` is a serialised `ProgressPayload`. Calls must not overlap. */
export interface Spec extends TurboModule {
  /** Resolves to false when iOS refuses, as it does in the background. */
  startActivity(payloadJson: string): Promise<boolean>;
  /**
   * Resolves to the state of the activity. 'ended' is the 8 h limit or a
   * revoked permission, and 'dismissed' is a swipe by the user. Only an active
   * one is updated.
   */
  updateActivity(
    payloadJson: string,
  ): Promise<'active' | 'ended' | 'dismissed'>;
  /** Removes every activity of the app, including an earlier process's. */
  endActivities(): Promise<void>;
}

export const NativeLiveActivity =
  TurboModuleRegistry.getEnforcing<Spec>('LiveActivity');
