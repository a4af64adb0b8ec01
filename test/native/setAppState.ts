import {AppState, type AppStateStatus} from 'react-native';

/** Drives the AppState mock of React Native's Jest preset. */
export function setAppState(state: AppStateStatus) {
  Object.assign(AppState, {currentState: state});
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    (listener as (nextState: AppStateStatus) => void)(state);
  }
}
