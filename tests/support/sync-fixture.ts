import { createSyncController } from '@/features/sync/sync-controller';
import { loadEventsStore } from '@/stores/events';
import { loadSyncStore } from '@/stores/sync';
import { createFakeGoogle, TEST_ACCOUNT_EMAIL } from '@dev/google';
import { createFakeClock } from '@dev/stand-ins/clock';
import { createFakeConnectivity } from '@dev/stand-ins/connectivity';
import { createMemoryStorage } from '@dev/stand-ins/storage';

import { buildEventFields } from './events';
import { buildGoogleEvent } from './google';
import { network } from './network';

let activeController;

afterEach(() => activeController?.cancelRun());

/** Creates a signed-in sync controller on the real stores and client, without a UI. No sync has run yet. */
export async function createSyncFixture() {
  const google = createFakeGoogle();
  network.resetHandlers(...google.handlers);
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
    deleteEvent: ({ id }) => eventsStore.getState().deleteEvent(getEvents().findById(id)),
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
