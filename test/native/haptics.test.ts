import {trigger} from 'react-native-haptic-feedback';
import {haptics} from '../../src/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['selection', 'selection'],
  ['start', 'impactHeavy'],
  ['pause', 'impactMedium'],
  ['finish', 'notificationSuccess'],
] as const)('plays %s as %s', (event, expected) => {
  haptics.playHaptic(event);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});
