import { createStore, type StoreApi } from 'zustand';

import type { ShareSheet } from '@/platform';

export type FakeShareSheet = ShareSheet & { lastSharedText: StoreApi<string | null> };

export function createFakeShareSheet(): FakeShareSheet {
  const lastSharedText = createStore<string | null>(() => null);
  return { lastSharedText, shareText: (text) => Promise.resolve(lastSharedText.setState(text)) };
}
