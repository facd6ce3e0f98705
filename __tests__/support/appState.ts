import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => {
  addEventListener.mockClear();
  AppState.currentState = 'active';
});

/** Moves the app to `state`, and notifies the listeners that this test added. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  act(() => {
    addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });
}
