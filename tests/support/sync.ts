import { HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { createSyncController } from '@/features/sync/sync-controller';
import { loadEventsStore } from '@/stores/events';
import { loadSyncStore } from '@/stores/sync';
import { createFakeGoogle, TEST_ACCOUNT_EMAIL } from '@dev/google';
import { createFakeClock } from '@dev/stand-ins/clock';
import { createFakeConnectivity } from '@dev/stand-ins/connectivity';
import { createMemoryStorage } from '@dev/stand-ins/storage';

import { buildEventFields } from './events';

/** Returns the body of an event that another Google client inserts. */
export function buildGoogleEvent(overrides = {}) {
  const start = { dateTime: '2027-01-20T16:00:00+05:30' };
  const end = { dateTime: '2027-01-20T17:00:00+05:30' };
  return { summary: 'Team meeting', start, end, ...overrides };
}

/** Calls `interceptor` for the next request of `operation`, after skipping `skipCount` of them. */
export function interceptOnce(google, operation, interceptor, { skipCount = 0 } = {}) {
  let matchCount = 0;
  google.setInterceptor((request, respond) =>
    request.operation === operation && matchCount++ === skipCount ? interceptor(respond) : respond(),
  );
}

/** Applies the request and drops the connection before the response. */
export function loseResponse(respond) {
  respond();
  return HttpResponse.error();
}

const server = setupServer();
let activeController;

/** Registers the Jest hooks that `createSyncFixture` needs. */
export function setUpSyncTests() {
  beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
  afterEach(() => activeController?.cancelRun());
  afterAll(() => server.close());
}

/** Creates a signed-in sync controller on the real stores and client, without a UI. No sync has run yet. */
export async function createSyncFixture() {
  const google = createFakeGoogle();
  server.resetHandlers(...google.handlers);
  const services = {
    storage: createMemoryStorage(),
    clock: createFakeClock(Date.parse('2027-01-14T09:41+05:30')),
    connectivity: createFakeConnectivity(),
    googleAuth: google.auth,
    googleCalendarUrl: google.url,
  };
  let eventsStore;
  let syncStore;

  async function restartApp() {
    activeController?.cancelRun();
    eventsStore = await loadEventsStore(services);
    syncStore = await loadSyncStore(services);
    activeController = createSyncController({ ...services, eventsStore, syncStore });
  }

  await restartApp();
  await google.auth.signIn();
  await syncStore.getState().updateValue((settings) => ({ ...settings, googleAccountEmail: TEST_ACCOUNT_EMAIL }));

  const getSettings = () => syncStore.getState().value;
  const getSaveOptions = () => ({ accountEmail: getSettings().googleAccountEmail });
  const getEvents = () => eventsStore.getState().events;
  const createEvent = (overrides = {}) =>
    eventsStore.getState().createEvent(buildEventFields({ syncEnabled: true, ...overrides }), getSaveOptions());

  return {
    ...services,
    google,
    calendar: google.openCalendar(),
    get controller() {
      return activeController;
    },
    restartApp,
    getSettings,
    getEvents,
    createEvent,
    runSync: () => activeController.syncNow(),
    getFailure: () => activeController.status.getState().failure,
    listEvents: () => getEvents().listEvents(),
    listRequests: (operation) => google.requests.filter((request) => request.operation === operation),
    deleteEvent: ({ id }) => eventsStore.getState().deleteEvent(id),
    editEvent: ({ id }, overrides, options = {}) => {
      const event = getEvents().findById(id);
      return eventsStore.getState().updateEvent(event, { ...event, ...overrides }, { ...getSaveOptions(), ...options });
    },
    createSyncedEvent: async (overrides = {}) => {
      const { id } = await createEvent(overrides);
      await activeController.syncNow();
      return getEvents().findById(id);
    },
    importEvent: async (overrides = {}) => {
      const { id } = google.openCalendar().insertEvent(buildGoogleEvent(overrides));
      await activeController.syncNow();
      return getEvents().findByRemoteId(TEST_ACCOUNT_EMAIL, id);
    },
    signInAndSync: async (accountEmail = TEST_ACCOUNT_EMAIL) => {
      google.auth.signInResult = { status: 'signedIn', accountEmail };
      await activeController.signIn();
      await activeController.syncNow();
    },
  };
}
