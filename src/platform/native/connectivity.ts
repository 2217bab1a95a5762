import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import { type Connectivity, subscribeToForeground } from '@/platform';

export function createNativeConnectivity(): Connectivity {
  const store = createStore<boolean>(() => true);

  // The library's reachability test polls a Google address. The app's own requests already detect a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown, and requests are then attempted.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS reports no change that happens while the app is suspended.
  subscribeToForeground(() => void NetInfo.refresh());

  return { isOnline: store.getState, subscribe: store.subscribe };
}
