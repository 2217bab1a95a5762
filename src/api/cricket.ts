import type { UseQueryOptions } from '@tanstack/react-query';

import { type BackendClient, getResponseData } from './backend-client';
import type { components, operations } from './schema';

export type Match = components['schemas']['Match'];
export type Team = components['schemas']['Team'];
export type MatchResponse = operations['getMatch']['responses'][200]['content']['application/json'];

type MatchListResponse = operations['listMatches']['responses'][200]['content']['application/json'];

export function createMatchListQuery(client: BackendClient): UseQueryOptions<MatchListResponse> {
  return {
    queryKey: ['cricket', 'matches'],
    queryFn: ({ signal }) => client.GET('/cricket/matches', { signal }).then(getResponseData),
  };
}

export function createMatchQuery(client: BackendClient, id: string): UseQueryOptions<MatchResponse> {
  return {
    queryKey: ['cricket', 'match', id],
    queryFn: ({ signal }) =>
      client.GET('/cricket/matches/{id}', { params: { path: { id } }, signal }).then(getResponseData),
  };
}
