import type { UseQueryResult } from '@tanstack/react-query';

export type FeedQuery = Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
