import {showErrorToast} from '../components/Toasts';
import type {LocationAccess, NotificationAccess} from '../services/types';
import {useServices} from './ServicesContext';
import {useTasks} from './TasksContext';
import {useLocationState} from './useTaskState';

export type BlockedAccess = Exclude<LocationAccess, 'whileUsing' | 'always'>;

interface PermissionControls {
  access: LocationAccess | null;
  /** The reason why no run can be recorded; null when one can. */
  blockedAccess: BlockedAccess | null;
  requestLocation(): Promise<void>;
  requestBackgroundLocation(): Promise<void>;
  requestPreciseLocation(): Promise<void>;
  requestNotifications(): Promise<NotificationAccess | null>;
  openSettings(): Promise<void>;
}

export function usePermissions(): PermissionControls {
  const {permissions} = useServices();
  const {locationMonitor} = useTasks();
  const access = useLocationState(state => state.locationAccess);

  async function refreshAfter(request: Promise<void>): Promise<void> {
    await request.catch(() =>
      showErrorToast(
        'That didn’t work',
        'You can change access in the Settings app, under Yesterpace.',
      ),
    );
    await locationMonitor.refreshAccess();
  }

  return {
    access,
    blockedAccess:
      access === 'whileUsing' || access === 'always' ? null : access,
    requestLocation: () => refreshAfter(permissions.requestLocationAccess()),
    requestBackgroundLocation: () =>
      refreshAfter(permissions.requestBackgroundLocationAccess()),
    requestPreciseLocation: () =>
      refreshAfter(permissions.requestPreciseLocation()),
    async requestNotifications() {
      await refreshAfter(permissions.requestNotificationAccess());
      return locationMonitor.store.getState().notificationAccess;
    },
    openSettings: () => refreshAfter(permissions.openSystemSettings()),
  };
}
