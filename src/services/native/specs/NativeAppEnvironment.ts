import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Monotonic milliseconds that include the time that the device sleeps. */
  getContinuousTimeMs(): number;
  hasGoogleMapsApiKey(): boolean;
  /** Passes the key to Google's SDK. Must resolve before a map mounts. */
  initializeGoogleMaps(): Promise<void>;
}

export const NativeAppEnvironment =
  TurboModuleRegistry.getEnforcing<Spec>('AppEnvironment');
