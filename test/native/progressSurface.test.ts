import notifee from '@notifee/react-native';
import {createProgressSurface} from '../../src/services/native/createProgressSurface';
import {NativeLiveActivity} from '../../src/services/native/specs/NativeLiveActivity';
import type {
  NotificationAccess,
  ProgressPayload,
} from '../../src/services/types';
import {createFakeLifecycle} from '../fakes/createFakeLifecycle';

jest.mock('@notifee/react-native', () => require('./notifeeMock').notifeeMock);
jest.mock('../../src/services/native/specs/NativeLiveActivity', () => ({
  NativeLiveActivity: {
    startActivity: jest.fn(),
    updateActivity: jest.fn(),
    endActivities: jest.fn(),
  },
}));

const {startActivity, updateActivity, endActivities} =
  jest.mocked(NativeLiveActivity);
const displayNotification = jest.mocked(notifee.displayNotification);

const payload: ProgressPayload = {
  title: 'Morning',
  character: 'rival',
  statusText: null,
  timeText: '17:24',
  timerStartMs: 1767254400000,
  distanceText: '3.21',
  distanceUnit: 'km',
  paceText: '5:25',
  paceUnit: '/km',
  gapText: '+24',
  gapLabel: 'Ahead',
  gapBand: 'near30',
  progressFraction: 0.642,
  remainingText: '1.79 km to go',
};

function createSurface(notificationAccess: NotificationAccess = 'granted') {
  const lifecycle = createFakeLifecycle();
  const surface = createProgressSurface(lifecycle, {
    getNotificationAccess: async () => notificationAccess,
  });
  return {surface, lifecycle};
}

/** A surface with an active Live Activity, in the background. */
async function createLockedSurface() {
  const {surface, lifecycle} = createSurface();
  await surface.showProgress(payload);
  lifecycle.setForeground(false);
  jest.clearAllMocks();
  return {surface, lifecycle};
}

beforeEach(() => {
  jest.clearAllMocks();
  startActivity.mockResolvedValue(true);
  updateActivity.mockResolvedValue('active');
});

describe('Live Activity', () => {
  test('starts with the first payload', async () => {
    await createSurface().surface.showProgress(payload);
    expect(JSON.parse(startActivity.mock.calls[0][0])).toEqual(payload);
  });

  test('is updated with a later payload', async () => {
    const {surface} = await createLockedSurface();
    await surface.showProgress({...payload, timeText: '17:29'});
    expect(JSON.parse(updateActivity.mock.calls[0][0]).timeText).toBe('17:29');
  });

  test('starts once for two overlapping calls', async () => {
    const {surface} = createSurface();
    await Promise.all([
      surface.showProgress(payload),
      surface.showProgress(payload),
    ]);
    expect(startActivity).toHaveBeenCalledTimes(1);
  });

  test('is not accompanied by a notification', async () => {
    await createSurface().surface.showProgress(payload);
    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('is replaced by the notification at the 8 h limit', async () => {
    const {surface} = await createLockedSurface();
    updateActivity.mockResolvedValue('ended');
    await surface.showProgress(payload);
    expect(endActivities).toHaveBeenCalledTimes(1);
    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  test('is not replaced by the notification after a dismissal', async () => {
    const {surface} = await createLockedSurface();
    updateActivity.mockResolvedValue('dismissed');
    await surface.showProgress(payload);
    await surface.showProgress(payload);
    expect(displayNotification).not.toHaveBeenCalled();
  });

  test.each(['ended', 'dismissed'] as const)(
    'restarts in the foreground after it was %s',
    async state => {
      const {surface, lifecycle} = await createLockedSurface();
      updateActivity.mockResolvedValueOnce(state);
      await surface.showProgress(payload);
      expect(startActivity).not.toHaveBeenCalled();
      lifecycle.setForeground(true);
      await surface.showProgress(payload);
      expect(startActivity).toHaveBeenCalledTimes(1);
    },
  );
});

describe('notification fallback', () => {
  beforeEach(() => startActivity.mockResolvedValue(false));

  test('is passive, with a fixed id and no banner or sound', async () => {
    await createSurface().surface.showProgress(payload);
    expect(displayNotification.mock.calls[0][0]).toMatchObject({
      id: 'run-progress',
      ios: {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: {banner: false, sound: false},
      },
    });
  });

  test('shows gap, time, distance and target in a race', async () => {
    await createSurface().surface.showProgress(payload);
    expect(displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Morning',
      body: '+24 m ahead · 17:24 · 3.21 km · 1.79 km to go',
    });
  });

  test('shows the status and the pace in a paused free run', async () => {
    await createSurface().surface.showProgress({
      ...payload,
      title: 'Free run',
      statusText: 'Paused',
      gapText: null,
      gapLabel: null,
      remainingText: null,
    });
    expect(displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Free run · Paused',
      body: '5:25 /km · 17:24 · 3.21 km',
    });
  });

  test('is not posted when notifications are refused', async () => {
    await createSurface('refused').surface.showProgress(payload);
    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('is removed when an activity starts later', async () => {
    const {surface} = createSurface();
    await surface.showProgress(payload);
    startActivity.mockResolvedValue(true);
    await surface.showProgress(payload);
    expect(notifee.cancelNotification).toHaveBeenCalledTimes(1);
  });
});

describe('clearProgress', () => {
  test('removes the activity and the notification of an earlier process', async () => {
    await createSurface().surface.clearProgress();
    expect(endActivities).toHaveBeenCalledTimes(1);
    expect(notifee.cancelNotification).toHaveBeenCalledWith('run-progress');
  });

  test('waits for an update that is in flight', async () => {
    const {surface} = await createLockedSurface();
    let completeUpdate = () => {};
    updateActivity.mockReturnValueOnce(
      new Promise(resolve => {
        completeUpdate = () => resolve('active');
      }),
    );
    surface.showProgress(payload);
    const clearCompletion = surface.clearProgress();
    await new Promise(resolve => setImmediate(resolve));
    expect(endActivities).not.toHaveBeenCalled();
    completeUpdate();
    await clearCompletion;
    expect(endActivities).toHaveBeenCalledTimes(1);
  });

  test('lets the next run start a new activity', async () => {
    const {surface} = createSurface();
    await surface.showProgress(payload);
    await surface.clearProgress();
    await surface.showProgress(payload);
    expect(startActivity).toHaveBeenCalledTimes(2);
  });
});

describe('native failures', () => {
  beforeEach(() =>
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {}),
  );

  test('showProgress resolves when the update rejects', async () => {
    const {surface} = await createLockedSurface();
    updateActivity.mockRejectedValueOnce(new Error('Native failure'));
    await expect(surface.showProgress(payload)).resolves.toBeUndefined();
  });

  test('clearProgress removes the notification when ending the activity rejects', async () => {
    endActivities.mockRejectedValueOnce(new Error('Native failure'));
    await createSurface().surface.clearProgress();
    expect(notifee.cancelNotification).toHaveBeenCalledTimes(1);
  });
});
