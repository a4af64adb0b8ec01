import pLimit from 'p-limit';
import type {
  AppLifecycle,
  Permissions,
  ProgressPayload,
  ProgressSurface,
} from '../types';
import {
  ignoreNotificationEvents,
  removeProgressNotification,
  showProgressNotification,
} from './progressNotification';
import {NativeLiveActivity} from './specs/NativeLiveActivity';

type ActivityState = 'none' | 'active' | 'dismissed';

/** Shows a Live Activity, or a notification while none is available. */
export function createProgressSurface(
  lifecycle: AppLifecycle,
  permissions: Pick<Permissions, 'getNotificationAccess'>,
): ProgressSurface {
  // Serial execution: an update in flight must not complete after a clear.
  const limitConcurrency = pLimit(1);
  let activityState: ActivityState = 'none';

  async function enqueueTask(task: () => Promise<void>): Promise<void> {
    try {
      await limitConcurrency(task);
    } catch (error) {
      console.warn('Lock-screen update failed', error);
    }
  }

  async function endActivities(): Promise<void> {
    activityState = 'none';
    await NativeLiveActivity.endActivities();
  }

  async function updateActivity(payloadJson: string): Promise<void> {
    const state = await NativeLiveActivity.updateActivity(payloadJson);
    if (state === 'ended') {
      // After the 8 h limit, iOS keeps the frozen activity for 4 h more.
      await endActivities();
    } else {
      activityState = state;
    }
  }

  async function startActivity(payloadJson: string): Promise<void> {
    await endActivities();
    if (await NativeLiveActivity.startActivity(payloadJson)) {
      activityState = 'active';
      await removeProgressNotification();
    }
  }

  async function showPayload(payload: ProgressPayload): Promise<void> {
    const payloadJson = JSON.stringify(payload);
    if (activityState === 'active') {
      await updateActivity(payloadJson);
    }
    // iOS starts an activity only in the foreground. A dismissed one therefore
    // returns when the runner next opens the app, with no notification meanwhile.
    if (activityState !== 'active' && lifecycle.isInForeground()) {
      await startActivity(payloadJson);
    }
    if (
      activityState === 'none' &&
      (await permissions.getNotificationAccess()) === 'granted'
    ) {
      await showProgressNotification(payload);
    }
  }

  ignoreNotificationEvents();

  return {
    showProgress: payload => enqueueTask(() => showPayload(payload)),
    async clearProgress() {
      // Two tasks, so that a failure of one does not skip the other.
      await Promise.all([
        enqueueTask(endActivities),
        enqueueTask(removeProgressNotification),
      ]);
    },
  };
}
