import {AppState} from 'react-native';
import {appLifecycle} from '../../src/services/native/appLifecycle';
import {setAppState} from './setAppState';

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('isInForeground in state %s is %s', (state, expected) => {
  setAppState(state);
  expect(appLifecycle.isInForeground()).toBe(expected);
});

test('notifies once for locking and once for unlocking', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  setAppState('inactive');
  setAppState('background');
  setAppState('inactive');
  setAppState('active');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes the subscription on unsubscribe', () => {
  appLifecycle.subscribe(jest.fn())();
  const subscription = jest.mocked(AppState.addEventListener).mock.results[0]
    .value;
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
