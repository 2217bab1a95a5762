import { http, HttpResponse } from 'msw';

import { TEST_BACKEND_URL } from '@dev/stand-ins';
import {
  buildBooking,
  EGMORE,
  FETCHED_AT,
  MADURAI,
  PANDIAN,
  PANDIAN_DIRECT_TRAIN,
  PANDIAN_TIMETABLE,
} from '@tests/fixtures/trains';

import { fillField, openTab, pressControl } from './interactions';
import { network } from './network';
import { renderApp } from './render-app';

const DEFAULT_BODIES = {
  '/stations': { stations: [EGMORE, MADURAI] },
  '/trains/search': { trains: [{ ...PANDIAN, origin: EGMORE, destination: MADURAI }] },
  '/trains/between': { trains: [PANDIAN_DIRECT_TRAIN] },
  '/trains/12637': { timetable: PANDIAN_TIMETABLE },
  '/pnr/1234567890': { booking: buildBooking() },
};

const ERROR_STATUSES = { not_found: 404, rate_limited: 429, unavailable: 502 };

/** Answers `path` with `body`, and returns the list that collects the query parameters of each request. */
export function serveRailData(path, body = DEFAULT_BODIES[path]) {
  const requests = [];
  network.use(
    http.get(TEST_BACKEND_URL + path, ({ request }) => {
      requests.push(Object.fromEntries(new URL(request.url).searchParams));
      return HttpResponse.json({ fetchedAt: FETCHED_AT, ...body });
    }),
  );
  return requests;
}

export function serveRailError(path, error) {
  network.use(http.get(TEST_BACKEND_URL + path, () => HttpResponse.json({ error }, { status: ERROR_STATUSES[error] })));
}

export function suspendRailRequests(path) {
  network.use(http.get(TEST_BACKEND_URL + path, () => new Promise(() => {})));
}

/** Opens the Trains tab over a backend that knows train 12637 and PNR 1234567890. */
export async function renderTrainsTab(scenario = {}) {
  serveRailError('/trains/*', 'not_found');
  for (const path of Object.keys(DEFAULT_BODIES)) serveRailData(path);
  const app = await renderApp({ place: null, ...scenario });
  await openTab('Trains');
  return app;
}

export async function restartOnTrainsTab(app) {
  await app.restartApp();
  await openTab('Trains');
}

export function searchTrains(text = 'pandian') {
  return fillField('Train number or name', text);
}

export async function checkPnr(text = '1234567890') {
  await pressControl('PNR status');
  await fillField('10-digit PNR', text);
  await pressControl('Check');
}
