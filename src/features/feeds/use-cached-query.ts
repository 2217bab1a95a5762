import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { toIsoString } from '@/domain/time';
import { useStores } from '@/stores';
import { findCachedResponse, saveCachedResponse } from '@/stores/response-cache';

/**
 * `useQuery` whose last response is stored on the device, so it is the initial data after a restart.
 * The first two parts of `queryKey` name the resource, and the rest are its parameters.
 */
export function useCachedQuery<Data extends { fetchedAt: string }, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> {
  const { responseCache } = useStores();
  const key = JSON.stringify(options.queryKey);
  const resource = options.queryKey.slice(0, 2).join('/');
  const query = useQuery({
    ...options,
    // The payload under `key` was written by this query, so it has the query's type.
    initialData: () => findCachedResponse(responseCache, key)?.payload as Data | undefined,
    initialDataUpdatedAt: 0,
  });

  const { dataUpdatedAt } = query;
  // Placeholder data belongs to another key.
  const data = query.isPlaceholderData ? undefined : query.data;
  useEffect(() => {
    if (data === undefined || data === findCachedResponse(responseCache, key)?.payload) return;
    const response = { key, resource, payload: data, receivedAt: toIsoString(dataUpdatedAt) };
    // The response is on screen whether or not it can be cached, so a failed write is not reported.
    saveCachedResponse(responseCache, response).catch(() => undefined);
  }, [responseCache, key, resource, data, dataUpdatedAt]);

  return query;
}
