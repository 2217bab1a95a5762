import { useIsFocused } from '@react-navigation/native';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time';
import { useCachedQuery } from '@/features/feeds';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

/** Refetches while the screen is focused. React Query skips the interval while the app is in the background. */
export function usePolledQuery<Data extends { fetchedAt: string }>(
  options: UseQueryOptions<Data>,
): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  return useCachedQuery({ ...options, enabled: isFocused, refetchInterval: REFETCH_INTERVAL_MS });
}
