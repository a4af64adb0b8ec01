import {createLocationMonitor} from '../../src/tasks/createLocationMonitor';
import {createFakeServices} from '../fakes/createFakeServices';

/** A monitor in the foreground whose first access check has finished. */
export async function createMonitorFixture(locationAccess = 'always') {
  const services = createFakeServices();
  const {clock, lifecycle, location, permissions} = services;
  permissions.setLocationAccess(locationAccess);
  const monitor = createLocationMonitor(services);
  await clock.flushPromises();

  function emitFix({accuracy = 5, ageMs = 0} = {}) {
    const timestamp = clock.getWallTimeMs() - ageMs;
    location.emitFix({
      timestamp,
      latitude: 52.5,
      longitude: 13.4,
      accuracy,
      speed: 3,
    });
  }

  async function changeAccessInBackground(access) {
    lifecycle.setForeground(false);
    permissions.setLocationAccess(access);
    lifecycle.setForeground(true);
    await clock.flushPromises();
  }

  async function emitPermissionDenied() {
    location.emitError('permissionDenied');
    await clock.flushPromises();
  }

  return {
    ...services,
    monitor,
    emitFix,
    changeAccessInBackground,
    emitPermissionDenied,
  };
}
