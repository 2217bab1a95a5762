import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeConnectivity } from '@/platform/native/connectivity';
import { setAppState } from '@tests/support/app-state';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const { configure, addEventListener, refresh } = jest.mocked(NetInfo);

beforeEach(() => {
  jest.clearAllMocks();
});

/** With its reachability test off, the library reports `isInternetReachable: false` on a working connection too. */
function emitState(isConnected: boolean | null) {
  const [[listener]] = addEventListener.mock.calls;
  listener({ isConnected, isInternetReachable: false } as NetInfoState);
}

test('is online before the first state arrives', () => {
  expect(createNativeConnectivity().isOnline()).toBe(true);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %p to isOnline %p', (isConnected, expectedIsOnline) => {
  const connectivity = createNativeConnectivity();
  emitState(isConnected);
  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test('notifies a listener only of changes', () => {
  const receivedStates: boolean[] = [];
  createNativeConnectivity().subscribe((isOnline) => receivedStates.push(isOnline));
  [true, false, false, true].forEach(emitState);
  expect(receivedStates).toEqual([false, true]);
});

test('refreshes the state on return to the foreground', async () => {
  createNativeConnectivity();
  await setAppState('active');
  expect(refresh).toHaveBeenCalled();
});

test("turns the library's reachability requests off", () => {
  createNativeConnectivity();
  const [[{ reachabilityShouldRun }]] = configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});
