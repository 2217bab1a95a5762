import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(() => [...listeners].forEach((listener) => listener(state)));
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}
