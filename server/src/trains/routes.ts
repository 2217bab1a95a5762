import { z } from 'zod';

import type { FeedContext } from '@/feeds/context';
import { fetchedAtSchema } from '@/feeds/schemas';
import { UpstreamError } from '@/feeds/upstream';
import { HttpError } from '@/http/errors';
import { defineRoute } from '@/http/route';

import { fetchBooking, getDirectTrains, getMatchingTrains, getStationDirectory, getTimetable } from './rail-feed';
import {
  bookingSchema,
  directTrainSchema,
  stationSchema,
  timetableSchema,
  trainNumberSchema,
  trainSummarySchema,
} from './schemas';
import { searchStations } from './station-search';

const MAX_QUERY_LENGTH = 60;

const stationCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{1,6}$/)
  .toUpperCase();

const searchStationsRoute = defineRoute(
  {
    method: 'get',
    path: '/stations',
    operationId: 'searchStations',
    summary: 'Find stations by code, name or city',
    request: z.object({ query: z.object({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) }) }),
    response: z.object({ stations: z.array(stationSchema), fetchedAt: fetchedAtSchema }),
    errors: ['invalid_input', 'rate_limited', 'unavailable'],
  },
  async ({ query }, context: FeedContext) => {
    const { value: directory, fetchedAt } = await getStationDirectory(context);
    if (directory === null) throw new UpstreamError('rail provider has no station directory');
    return { stations: searchStations(directory, query.q), fetchedAt: fetchedAt.toISOString() };
  },
);

const searchTrainsRoute = defineRoute(
  {
    method: 'get',
    path: '/trains/search',
    operationId: 'searchTrains',
    summary: 'Find trains by number or name',
    request: z.object({ query: z.object({ q: z.string().trim().min(2).max(MAX_QUERY_LENGTH) }) }),
    response: z.object({ trains: z.array(trainSummarySchema), fetchedAt: fetchedAtSchema }),
    errors: ['invalid_input', 'rate_limited', 'unavailable'],
  },
  async ({ query }, context: FeedContext) => {
    const { value: trains, fetchedAt } = await getMatchingTrains(context, query.q);
    return { trains: trains ?? [], fetchedAt: fetchedAt.toISOString() };
  },
);

const listDirectTrainsRoute = defineRoute(
  {
    method: 'get',
    path: '/trains/between',
    operationId: 'listDirectTrains',
    summary: 'List the direct trains between two stations, and the other stations of their cities, on a date',
    request: z.object({
      query: z
        .object({ from: stationCodeSchema, to: stationCodeSchema, date: z.iso.date() })
        .refine(({ from, to }) => from !== to),
    }),
    response: z.object({ trains: z.array(directTrainSchema), fetchedAt: fetchedAtSchema }),
    errors: ['invalid_input', 'not_found', 'rate_limited', 'unavailable'],
  },
  async ({ query }, context: FeedContext) => {
    const { value: trains, fetchedAt } = await getDirectTrains(context, query);
    if (trains === null) throw new HttpError('not_found');
    return { trains, fetchedAt: fetchedAt.toISOString() };
  },
);

const getTimetableRoute = defineRoute(
  {
    method: 'get',
    path: '/trains/{number}',
    operationId: 'getTimetable',
    summary: 'Get the stops and running days of a train',
    request: z.object({ params: z.object({ number: trainNumberSchema }) }),
    response: z.object({ timetable: timetableSchema, fetchedAt: fetchedAtSchema }),
    errors: ['invalid_input', 'not_found', 'rate_limited', 'unavailable'],
  },
  async ({ params }, context: FeedContext) => {
    const { value: timetable, fetchedAt } = await getTimetable(context, params.number);
    if (timetable === null) throw new HttpError('not_found');
    return { timetable, fetchedAt: fetchedAt.toISOString() };
  },
);

const getBookingRoute = defineRoute(
  {
    method: 'get',
    path: '/pnr/{pnr}',
    operationId: 'getBooking',
    summary: 'Get the status of a booking. An expired or unknown PNR answers 404',
    request: z.object({ params: z.object({ pnr: z.string().regex(/^\d{10}$/) }) }),
    response: z.object({ booking: bookingSchema, fetchedAt: fetchedAtSchema }),
    headers: { 'Cache-Control': 'no-store' },
    errors: ['invalid_input', 'not_found', 'rate_limited', 'unavailable'],
  },
  async ({ params }, context: FeedContext) => {
    const booking = await fetchBooking(context, params.pnr);
    if (booking === null) throw new HttpError('not_found');
    return { booking, fetchedAt: new Date().toISOString() };
  },
);

/** `/trains/{number}` follows the fixed paths under `/trains`, which it would also match. */
export const TRAIN_ROUTES = [
  searchStationsRoute,
  searchTrainsRoute,
  listDirectTrainsRoute,
  getTimetableRoute,
  getBookingRoute,
];
