import type {LocationAccess, Permissions} from '../../src/services/types';
import type {DeviceStores} from '../device/types';
import {showSystemAlert} from './showSystemAlert';

/** As on iOS, a request prompts only from the state in which it applies. */
export function createPreviewPermissions({
  controls,
  outputs,
}: DeviceStores): Permissions {
  async function promptForLocation(
    title: string,
    message: string,
    choices: {label: string; value: LocationAccess}[],
  ): Promise<void> {
    controls.setState({
      locationAccess: await showSystemAlert(outputs, title, message, choices),
    });
  }

  return {
    getLocationAccess: async () => controls.getState().locationAccess,
    getNotificationAccess: async () => controls.getState().notificationAccess,
    async requestLocationAccess() {
      if (controls.getState().locationAccess === 'notRequested') {
        await promptForLocation(
          'Allow “Yesterpace” to use your location?',
          'Your location measures your distance and pace during a run.',
          [
            {label: 'Allow Once', value: 'whileUsing'},
            {label: 'Allow While Using App', value: 'whileUsing'},
            {label: 'Don’t Allow', value: 'refused'},
          ],
        );
      }
    },
    async requestBackgroundLocationAccess() {
      if (controls.getState().locationAccess === 'whileUsing') {
        await promptForLocation(
          'Allow “Yesterpace” to also use your location even when you are not using the app?',
          'Your run keeps recording while your iPhone is locked.',
          [
            {label: 'Keep Only While Using', value: 'whileUsing'},
            {label: 'Change to Always Allow', value: 'always'},
          ],
        );
      }
    },
    async requestPreciseLocation() {
      if (controls.getState().locationAccess === 'imprecise') {
        await promptForLocation(
          'Allow “Yesterpace” to use your precise location once?',
          'An approximate location cannot measure a run.',
          [
            {label: 'Don’t Allow', value: 'imprecise'},
            {label: 'Allow Once', value: 'whileUsing'},
          ],
        );
      }
    },
    async requestNotificationAccess() {
      if (controls.getState().notificationAccess === 'notRequested') {
        controls.setState({
          notificationAccess: await showSystemAlert(
            outputs,
            '“Yesterpace” Would Like to Send You Notifications',
            'Notifications may include alerts, sounds and icon badges.',
            [
              {label: 'Don’t Allow', value: 'refused'},
              {label: 'Allow', value: 'granted'},
            ],
          ),
        });
      }
    },
    openSystemSettings: () =>
      promptForLocation(
        'Settings',
        'An iPhone opens the Settings app here. Allow location access:',
        [
          {label: 'Never', value: 'refused'},
          {label: 'While Using the App', value: 'whileUsing'},
          {label: 'Always', value: 'always'},
        ],
      ),
  };
}
