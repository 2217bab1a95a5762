import { act, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { TEST_BACKEND_URL } from '@dev/stand-ins';
import { FETCHED_AT, MATCHES } from '@tests/fixtures/cricket';

import { openTab } from './interactions';
import { network } from './network';
import { renderApp } from './render-app';

const LIST_URL = `${TEST_BACKEND_URL}/cricket/matches`;

/** Serves the list and the details of `matches`, and returns the two resolvers as mocks. */
export function serveMatches(matches = MATCHES, fetchedAt = FETCHED_AT) {
  const listedMatches = matches.map((match) => ({ ...match, toss: null }));
  const resolveList = jest.fn(() => HttpResponse.json({ matches: listedMatches, fetchedAt }));
  const resolveMatch = jest.fn(({ params }) =>
    HttpResponse.json({ match: matches.find(({ id }) => id === params.id), fetchedAt }),
  );
  network.use(http.get(LIST_URL, resolveList), http.get(`${LIST_URL}/:id`, resolveMatch));
  return { resolveList, resolveMatch };
}

export function interceptCricketRequests(resolveRequest) {
  network.use(http.get(`${TEST_BACKEND_URL}/cricket/*`, resolveRequest));
}

export async function renderCricketTab(scenario = {}) {
  const app = await renderApp({ place: null, ...scenario });
  await openTab('Cricket');
  return app;
}

/** Opens the Cricket tab and waits until it lists `matches`. */
export async function renderMatchList(matches = MATCHES, scenario = {}) {
  const resolvers = serveMatches(matches);
  const app = await renderCricketTab(scenario);
  await screen.findByTestId('match-list');
  return { ...app, ...resolvers };
}

export async function pullToRefresh(testId: 'match-list' | 'match-detail') {
  await act(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
}
