import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBackendClient } from '@/api/backend-context';
import { createMatchListQuery, createMatchQuery, type MatchResponse } from '@/api/cricket';

import { usePolledQuery } from './use-polled-query';

/** `result` comes from the match list until the details are as new, so a listed match opens at once, also offline. */
export function useMatch(matchId: string): { query: UseQueryResult<MatchResponse>; result: MatchResponse | undefined } {
  const client = useBackendClient();
  const query = usePolledQuery(createMatchQuery(client, matchId));
  const list = useQuery({ ...createMatchListQuery(client), enabled: false }).data;

  const listedMatch = list?.matches.find(({ id }) => id === matchId);
  if (list === undefined || listedMatch === undefined) return { query, result: query.data };

  const isListNewer = query.data === undefined || Date.parse(list.fetchedAt) > Date.parse(query.data.fetchedAt);
  // Only the details have the toss, which does not change.
  const match = { ...listedMatch, toss: query.data?.match.toss ?? null };
  return { query, result: isListNewer ? { match, fetchedAt: list.fetchedAt } : query.data };
}
