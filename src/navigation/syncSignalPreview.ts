import type {Unsubscribe} from '../services/types';
import type {LocationMonitor} from '../tasks/types';
import type {RootNavigatorRef} from './types';

const HOME_ROUTE_NAMES = ['Run', 'ShadowPicker', 'HeadStart', 'RunTarget'];

/** Keeps GPS on while Home is visible, which includes under its sheets. */
export function syncSignalPreview(
  navigator: RootNavigatorRef,
  locationMonitor: LocationMonitor,
): Unsubscribe {
  let stopPreview: Unsubscribe | null = null;

  function updatePreview(): void {
    const routeName = navigator.isReady() && navigator.getCurrentRoute()?.name;
    if (routeName && HOME_ROUTE_NAMES.includes(routeName)) {
      stopPreview ??= locationMonitor.startSignalPreview();
    } else {
      stopPreview?.();
      stopPreview = null;
    }
  }

  updatePreview();
  const removeListener = navigator.addListener('state', updatePreview);
  return () => {
    removeListener();
    stopPreview?.();
  };
}
