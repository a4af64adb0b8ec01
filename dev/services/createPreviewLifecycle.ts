import type {StoreApi} from 'zustand/vanilla';
import type {AppLifecycle} from '../../src/services/types';
import {createFakeLifecycle} from '../../test/fakes/createFakeLifecycle';
import type {Controls} from '../device/types';

export function createPreviewLifecycle(
  controls: StoreApi<Controls>,
  signal: AbortSignal,
): AppLifecycle {
  const lifecycle = createFakeLifecycle();
  lifecycle.setForeground(!controls.getState().isLocked);

  const unsubscribe = controls.subscribe((state, previousState) => {
    // On an iPhone, the app is not active while a permission is being changed.
    if (
      state.locationAccess !== previousState.locationAccess ||
      state.notificationAccess !== previousState.notificationAccess
    ) {
      lifecycle.setForeground(false);
    }
    lifecycle.setForeground(!state.isLocked);
  });
  signal.addEventListener('abort', unsubscribe);

  return lifecycle;
}
