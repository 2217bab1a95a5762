import { createStore } from 'zustand';

import type { Instant } from '@/domain/time';
import type { Clock } from '@/platform';

/** A clock that moves only through `setNow`. */
export type FakeClock = Clock & { setNow: (instant: Instant) => void };

export function createFakeClock(initialInstant: Instant): FakeClock {
  const store = createStore<Instant>(() => initialInstant);
  return { getNow: store.getState, setNow: store.setState, subscribe: store.subscribe };
}
