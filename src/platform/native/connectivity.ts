import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Connectivity } from '@/platform';

export function createNativeConnectivity(): Connectivity {
  const store = createStore<boolean>(() => true);

  // The library's reachability test polls a Google address. The app's own requests already detect a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown, and requests are then attempted.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));

  return { isOnline: store.getState, subscribe: store.subscribe };
}
