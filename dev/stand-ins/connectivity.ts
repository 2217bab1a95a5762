import { createStore } from 'zustand';

import type { Connectivity } from '@/platform';

export type FakeConnectivity = Connectivity & { setOnline: (isOnline: boolean) => void };

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore<boolean>(() => true);
  return { isOnline: store.getState, setOnline: store.setState, subscribe: store.subscribe };
}
