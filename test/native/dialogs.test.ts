import {Alert} from 'react-native';
import {dialogs} from '../../src/services/native/dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
const confirmation = {
  title: 'Delete run?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
};

test('offers Cancel and a destructive button', () => {
  dialogs.confirmAction(confirmation);
  expect(alert.mock.lastCall).toMatchObject([
    'Delete run?',
    'This cannot be undone.',
    [
      {text: 'Cancel', style: 'cancel'},
      {text: 'Delete', style: 'destructive'},
    ],
  ]);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const result = dialogs.confirmAction(confirmation);
  alert.mock.lastCall?.[2]?.find(({text}) => text === label)?.onPress?.();
  expect(await result).toBe(expected);
});
