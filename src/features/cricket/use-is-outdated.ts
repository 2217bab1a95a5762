import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/time';
import { useServices } from '@/platform';

const MAX_SCORE_AGE_MS = 60 * SECOND_MS;

/** Returns whether `fetchedAt` is more than 60 s ago, and renders again when that changes. */
export function useIsOutdated(fetchedAt: string): boolean {
  const { clock } = useServices();
  const expiresAt = Date.parse(fetchedAt) + MAX_SCORE_AGE_MS;

  const subscribe = useCallback(
    (listener: () => void) => {
      // The clock notifies only once a minute, so a timer covers the expiry itself.
      const timer = setTimeout(listener, Math.max(0, expiresAt - clock.getNow()) + SECOND_MS);
      const unsubscribe = clock.subscribe(listener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, expiresAt],
  );
  return useSyncExternalStore(subscribe, () => clock.getNow() > expiresAt);
}
