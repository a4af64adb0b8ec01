import {createMonitorFixture} from './createMonitorFixture';

async function createPreviewFixture(access) {
  const fixture = await createMonitorFixture(access);
  return {...fixture, stopPreview: fixture.monitor.startSignalPreview()};
}

async function createRunFixture(access) {
  const fixture = await createMonitorFixture(access);
  const onFix = jest.fn();
  return {...fixture, onFix, endRun: fixture.monitor.subscribeToFixes(onFix)};
}

test('starts no watch without a preview or a run', async () => {
  const {location} = await createMonitorFixture();

  expect(location.getStartCount()).toBe(0);
});

test('dispose stops the watch', async () => {
  const {location, monitor} = await createRunFixture();

  monitor.dispose();

  expect(location.isWatching()).toBe(false);
});

describe('a preview', () => {
  test.each(['notRequested', 'refused', 'servicesOff', 'imprecise'])(
    'starts no watch when the access is %s',
    async access => {
      const {location} = await createPreviewFixture(access);

      expect(location.getStartCount()).toBe(0);
    },
  );

  test('starts the watch once access is granted', async () => {
    const {location, monitor, permissions} =
      await createPreviewFixture('notRequested');

    await permissions.requestLocationAccess();
    await monitor.refreshAccess();

    expect(location.isWatching()).toBe(true);
  });

  test('stops the watch in the background', async () => {
    const {lifecycle, location} = await createPreviewFixture();

    lifecycle.setForeground(false);

    expect(location.isWatching()).toBe(false);
  });

  test('restarts the watch in the foreground', async () => {
    const {changeAccessInBackground, location} = await createPreviewFixture();

    await changeAccessInBackground('always');

    expect(location.getStartCount()).toBe(2);
  });

  test('starts no watch on out-of-date access while a read is pending', async () => {
    const {clock, lifecycle, location, monitor, permissions} =
      await createMonitorFixture();
    lifecycle.setForeground(false);
    permissions.setLocationAccess('notRequested');

    lifecycle.setForeground(true);
    monitor.startSignalPreview();
    await clock.flushPromises();

    expect(location.getStartCount()).toBe(0);
  });

  test('keeps the watch when another preview is stopped twice', async () => {
    const {location, monitor, stopPreview} = await createPreviewFixture();
    monitor.startSignalPreview();

    stopPreview();
    stopPreview();

    expect(location.isWatching()).toBe(true);
  });
});

describe('a run', () => {
  test('receives every fix, whatever its accuracy or age', async () => {
    const {emitFix, onFix} = await createRunFixture();

    emitFix({accuracy: 80});
    emitFix({accuracy: 5, ageMs: 60_000});

    expect(onFix.mock.calls.map(([fix]) => fix.accuracy)).toEqual([80, 5]);
  });

  test("takes over the preview's watch", async () => {
    const {location, monitor, stopPreview} = await createPreviewFixture();

    monitor.subscribeToFixes(jest.fn());
    stopPreview();

    expect([location.isWatching(), location.getStartCount()]).toEqual([
      true,
      1,
    ]);
  });

  test.each(['always', 'whileUsing', 'imprecise'])(
    'keeps the same watch through the background when the access becomes %s',
    async access => {
      const {changeAccessInBackground, location} = await createRunFixture();

      await changeAccessInBackground(access);

      expect([location.isWatching(), location.getStartCount()]).toEqual([
        true,
        1,
      ]);
    },
  );

  test('keeps the same watch after positionUnavailable', async () => {
    const {location, monitor} = await createRunFixture();

    location.emitError('positionUnavailable');
    await monitor.refreshAccess();

    expect([location.isWatching(), location.getStartCount()]).toEqual([
      true,
      1,
    ]);
  });

  test('stops the watch when it ends in the background', async () => {
    const {endRun, lifecycle, location, monitor} = await createRunFixture();
    monitor.startSignalPreview();
    lifecycle.setForeground(false);

    endRun();

    expect(location.isWatching()).toBe(false);
  });

  test('starts no watch when the access is notRequested', async () => {
    const {location} = await createRunFixture('notRequested');

    expect(location.getStartCount()).toBe(0);
  });

  test('stops the watch when access is revoked', async () => {
    const {emitPermissionDenied, location, permissions} =
      await createRunFixture();

    permissions.setLocationAccess('refused');
    await emitPermissionDenied();

    expect(location.isWatching()).toBe(false);
  });

  test('receives fixes again after access returns', async () => {
    const fixture = await createRunFixture();
    fixture.permissions.setLocationAccess('refused');
    await fixture.emitPermissionDenied();

    await fixture.changeAccessInBackground('whileUsing');
    fixture.emitFix();

    expect(fixture.onFix).toHaveBeenCalledTimes(1);
  });

  test('does not restart a denied watch at once when the access reads as granted', async () => {
    const {emitPermissionDenied, location} = await createRunFixture();

    await emitPermissionDenied();

    expect(location.getStartCount()).toBe(1);
  });

  test('restarts a denied watch on return to the foreground', async () => {
    const fixture = await createRunFixture();
    await fixture.emitPermissionDenied();

    await fixture.changeAccessInBackground('always');

    expect(fixture.location.getStartCount()).toBe(2);
  });
});
