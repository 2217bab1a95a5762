import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { HOUR_MS } from '@/domain/time';

import { type BackendClient, getResponseData } from './backend-client';
import type { components, operations } from './schema';

export type DirectTrain = components['schemas']['DirectTrain'];
export type TrainSummary = components['schemas']['TrainSummary'];

type OperationQuery<
  Name extends 'searchStations' | 'searchTrains' | 'listDirectTrains' | 'getTimetable' | 'getBooking',
> = UseQueryOptions<operations[Name]['responses'][200]['content']['application/json']>;

export function createStationSearchQuery(client: BackendClient, q: string): OperationQuery<'searchStations'> {
  return {
    queryKey: ['stations', q],
    queryFn: ({ signal }) => client.GET('/stations', { params: { query: { q } }, signal }).then(getResponseData),
    staleTime: HOUR_MS,
  };
}

export function createTrainSearchQuery(client: BackendClient, q: string): OperationQuery<'searchTrains'> {
  return {
    queryKey: ['trains', 'search', q],
    queryFn: ({ signal }) => client.GET('/trains/search', { params: { query: { q } }, signal }).then(getResponseData),
    staleTime: HOUR_MS,
  };
}

/** Makes no request while `query` is `null`. */
export function createDirectTrainsQuery(
  client: BackendClient,
  query: operations['listDirectTrains']['parameters']['query'] | null,
): OperationQuery<'listDirectTrains'> {
  return {
    queryKey: ['trains', 'between', query],
    queryFn:
      query === null
        ? skipToken
        : ({ signal }) => client.GET('/trains/between', { params: { query }, signal }).then(getResponseData),
    staleTime: HOUR_MS,
  };
}

export function createTimetableQuery(client: BackendClient, number: string): OperationQuery<'getTimetable'> {
  return {
    queryKey: ['trains', 'timetable', number],
    queryFn: ({ signal }) =>
      client.GET('/trains/{number}', { params: { path: { number } }, signal }).then(getResponseData),
    staleTime: HOUR_MS,
  };
}

/** The result leaves memory with its screen, so a PNR that the user removes is gone. */
export function createBookingQuery(client: BackendClient, pnr: string): OperationQuery<'getBooking'> {
  return {
    queryKey: ['pnr', pnr],
    queryFn: ({ signal }) => client.GET('/pnr/{pnr}', { params: { path: { pnr } }, signal }).then(getResponseData),
    gcTime: 0,
  };
}
