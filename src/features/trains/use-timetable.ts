import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBackendClient } from '@/api/backend-context';
import { createTimetableQuery } from '@/api/trains';
import { type FetchedTimetable, setSavedTimetable } from '@/domain/trains';
import { useCachedQuery } from '@/features/feeds';
import { useStores } from '@/stores';

import { useFavourite } from './use-favourites';

type TimetableState = { query: UseQueryResult<FetchedTimetable>; result: FetchedTimetable | null };

/** Fetches a timetable. A favourite keeps its own copy, because the response cache evicts old entries. */
export function useTimetable(trainNumber: string, { enabled = true } = {}): TimetableState {
  const { favouriteTrains } = useStores().trains;
  const favourite = useFavourite(trainNumber);
  const query = useCachedQuery({ ...createTimetableQuery(useBackendClient(), trainNumber), enabled });

  const { data } = query;
  const isCopyOutdated = favourite !== undefined && favourite.savedTimetable?.fetchedAt !== data?.fetchedAt;
  useEffect(() => {
    if (data === undefined || !isCopyOutdated) return;
    // After a failed write the copy stays outdated, so the next mount writes it again.
    favouriteTrains
      .getState()
      .updateValue((favourites) => setSavedTimetable(favourites, data))
      .catch(() => undefined);
  }, [favouriteTrains, data, isCopyOutdated]);

  return { query, result: data ?? favourite?.savedTimetable ?? null };
}
