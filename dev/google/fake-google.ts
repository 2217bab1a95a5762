import type { HttpHandler } from 'msw';
import { createStore } from 'zustand';

import { createFakeGoogleAuth, type FakeGoogleAuth, TEST_ACCOUNT_EMAIL } from './auth';
import { type FakeCalendar, openFakeCalendar } from './calendar';
import { type ApiRequest, createHandlers, type Interceptor } from './handlers';
import { EMPTY_GOOGLE_STATE, type FakeGoogleStore } from './state';

/** The reserved `.test` domain never resolves, so a request that is not intercepted reaches no server. */
const FAKE_CALENDAR_URL = 'https://google.test/calendar/v3';

/** A stateful fake of the Google Calendar API, and the test login that authorizes it. */
export type FakeGoogle = {
  url: string;
  auth: FakeGoogleAuth;
  handlers: HttpHandler[];
  store: FakeGoogleStore;
  /** Every request received, oldest first. */
  requests: ApiRequest[];
  openCalendar: (accountEmail?: string) => FakeCalendar;
  expireSyncTokens: () => void;
  /** `null` restores normal operation. */
  setInterceptor: (interceptor: Interceptor | null) => void;
};

export function createFakeGoogle(store: FakeGoogleStore = createStore(() => EMPTY_GOOGLE_STATE)): FakeGoogle {
  const requests: ApiRequest[] = [];
  let interceptor: Interceptor | null = null;

  return {
    url: FAKE_CALENDAR_URL,
    auth: createFakeGoogleAuth(store),
    handlers: createHandlers(FAKE_CALENDAR_URL, store, (request, respond) => {
      requests.push(request);
      return interceptor === null ? respond() : interceptor(request, respond);
    }),
    store,
    requests,
    openCalendar: (accountEmail = TEST_ACCOUNT_EMAIL) => openFakeCalendar(store, accountEmail),
    expireSyncTokens: () => store.setState((state) => ({ syncTokenGeneration: state.syncTokenGeneration + 1 })),
    setInterceptor: (nextInterceptor) => {
      interceptor = nextInterceptor;
    },
  };
}
