import {createLocationMonitor} from '../../src/tasks/createLocationMonitor';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMonitorFixture} from './createMonitorFixture';

describe('access', () => {
  test('is null until the first check has finished', () => {
    const {store} = createLocationMonitor(createFakeServices());

    expect(store.getState()).toEqual({
      locationAccess: null,
      notificationAccess: null,
      gpsSignal: 'searching',
    });
  });

  test('is read again on return to the foreground', async () => {
    const {changeAccessInBackground, monitor, permissions} =
      await createMonitorFixture();
    permissions.setNotificationAccess('refused');

    await changeAccessInBackground('imprecise');

    expect(monitor.store.getState()).toMatchObject({
      locationAccess: 'imprecise',
      notificationAccess: 'refused',
    });
  });

  test('is read again after a permissionDenied error', async () => {
    const {emitPermissionDenied, monitor, permissions} =
      await createMonitorFixture();
    monitor.startSignalPreview();

    permissions.setLocationAccess('servicesOff');
    await emitPermissionDenied();

    expect(monitor.store.getState().locationAccess).toBe('servicesOff');
  });

  test('keeps its value when a read fails', async () => {
    const {monitor, permissions} = await createMonitorFixture('whileUsing');
    jest
      .spyOn(permissions, 'getLocationAccess')
      .mockRejectedValue(new Error('Read failed'));

    await monitor.refreshAccess();

    expect(monitor.store.getState().locationAccess).toBe('whileUsing');
  });

  test('is not overwritten by a slower, earlier read', async () => {
    const {clock, monitor, permissions} = await createMonitorFixture('always');
    jest
      .spyOn(permissions, 'getLocationAccess')
      .mockReturnValueOnce(
        new Promise(resolve =>
          clock.startTimer(1000, () => resolve('refused')),
        ),
      );

    monitor.refreshAccess();
    monitor.refreshAccess();
    await clock.advanceTime(1000);

    expect(monitor.store.getState().locationAccess).toBe('always');
  });
});

describe('gpsSignal', () => {
  async function createSignalFixture() {
    const fixture = await createMonitorFixture();
    fixture.monitor.startSignalPreview();
    return {
      ...fixture,
      getSignal: () => fixture.monitor.store.getState().gpsSignal,
    };
  }

  test.each([
    ['ready', {accuracy: 30}],
    ['weak', {accuracy: 30.1}],
    ['searching', {accuracy: -1}],
    ['searching', {accuracy: 5, ageMs: 15_001}],
  ])('is %s after the fix %j', async (expected, fixOptions) => {
    const {emitFix, getSignal} = await createSignalFixture();

    emitFix(fixOptions);

    expect(getSignal()).toBe(expected);
  });

  test.each([
    ['ready', 14_999],
    ['weak', 15_000],
  ])('is %s %d ms after the last fix', async (expected, elapsedMs) => {
    const {clock, emitFix, getSignal} = await createSignalFixture();

    emitFix();
    await clock.advanceTime(elapsedMs);

    expect(getSignal()).toBe(expected);
  });

  test('is searching once the watch has stopped', async () => {
    const {emitFix, getSignal, lifecycle} = await createSignalFixture();
    emitFix();

    lifecycle.setForeground(false);

    expect(getSignal()).toBe('searching');
  });

  test('notifies subscribers once during a minute of accurate fixes', async () => {
    const {clock, emitFix, monitor} = await createSignalFixture();
    const listener = jest.fn();
    monitor.store.subscribe(listener);

    for (let second = 0; second < 60; second += 1) {
      emitFix();
      await clock.advanceTime(1000);
    }

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
