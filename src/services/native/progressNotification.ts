import notifee from '@notifee/react-native';
import type {ProgressPayload} from '../types';

// A notification replaces the previous one with the same id.
const NOTIFICATION_ID = 'run-progress';

function joinParts(parts: (string | null)[]): string {
  return parts.filter(part => part !== null).join(' · ');
}

function formatBody(payload: ProgressPayload): string {
  const gapOrPace =
    payload.gapText === null || payload.gapLabel === null
      ? `${payload.paceText} ${payload.paceUnit}`
      : `${payload.gapText} m ${payload.gapLabel.toLowerCase()}`;
  return joinParts([
    gapOrPace,
    payload.timeText,
    `${payload.distanceText} ${payload.distanceUnit}`,
    payload.remainingText,
  ]);
}

/** Notifee warns about each background event while no handler is set. */
export function ignoreNotificationEvents(): void {
  notifee.onBackgroundEvent(async () => {});
}

export async function showProgressNotification(
  payload: ProgressPayload,
): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: joinParts([payload.title, payload.statusText]),
    body: formatBody(payload),
    ios: {
      // A passive notification neither lights the screen nor plays a sound.
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: true,
        sound: false,
      },
    },
  });
}

export function removeProgressNotification(): Promise<void> {
  return notifee.cancelNotification(NOTIFICATION_ID);
}
