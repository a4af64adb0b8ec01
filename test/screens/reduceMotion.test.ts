import {screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {renderApp} from '../app/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

test('with Reduce Motion, toasts have no animation', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toEqual({
    type: 'timing',
    duration: 0,
  });
});
