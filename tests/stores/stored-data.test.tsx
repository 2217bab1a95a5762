// storage-v1.json holds everything that release 1.0 stores. Every later release must open it: never edit that file.
import { screen } from '@testing-library/react-native';

import { loadStores } from '@/stores';
import { createStandIns } from '@dev/stand-ins';
import { createMemoryStorage } from '@dev/stand-ins/storage';
import storedEntries from '@tests/fixtures/storage-v1.json';
import { launchApp, openTab } from '@tests/support';

const READERS = {
  'birth-star-profiles': (stores) => stores.birthStarProfiles.getState().records,
  'clock-cities': (stores) => stores.clockCities.getState().records,
  events: (stores) => listStoredValues('events').map(({ id }) => stores.events.getState().events.findById(id)),
  'favourite-trains': (stores) => stores.trains.favouriteTrains.getState().value,
  feedback: (stores) => stores.feedback.messages.getState().records,
  'feedback-draft': (stores) => [stores.feedback.draft.getState().value],
  'feedback-pause': (stores) => [stores.feedback.pausedUntil.getState().value],
  places: (stores) => [stores.places.getState().value],
  'recent-pnrs': (stores) => stores.trains.recentPnrs.getState().value,
  'recent-train-searches': (stores) => [stores.trains.recentTrainSearches.getState().value],
  'response-cache': (stores) => stores.responseCache.getState().records,
  settings: (stores) => [stores.settings.getState().value],
  sync: (stores) => [stores.sync.getState().value],
};

/** These fields are ISO strings in storage and epoch milliseconds, or dates, in memory. */
function decodeField(fieldName, value) {
  if (!['start', 'end', 'updatedAt', 'lastSyncAt'].includes(fieldName)) return value;
  return value.endsWith('Z') ? Date.parse(value) : value.slice(0, 10);
}

const getStoreName = (key) => key.split('/')[0];

function listStoredValues(storeName) {
  return Object.entries(storedEntries)
    .filter(([key]) => getStoreName(key) === storeName)
    .map(([, { value }]) => JSON.parse(JSON.stringify(value), decodeField));
}

function createPhoneWithStoredData() {
  const texts = Object.entries(storedEntries).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
  return createStandIns({ storage: createMemoryStorage(Object.fromEntries(texts)) });
}

test('the fixture and the readers name the same stores', () => {
  expect(new Set(Object.keys(storedEntries).map(getStoreName))).toEqual(new Set(Object.keys(READERS)));
});

test.each(Object.keys(READERS))('%s opens with every field of every record', async (storeName) => {
  const stores = await loadStores(createPhoneWithStoredData());
  expect(new Set(READERS[storeName](stores))).toEqual(new Set(listStoredValues(storeName)));
});

test.each([
  ['Calendar', 'Parents’ meeting'],
  ['Almanac', 'Paati'],
  ['Trains', '12007 Mysuru Shatabdi'],
  ['Cricket', '214/4'],
])('the %s tab shows the stored "%s" offline', async (tabLabel, expectedText) => {
  const standIns = createPhoneWithStoredData();
  standIns.connectivity.setOnline(false);
  await launchApp(standIns);
  await openTab(tabLabel);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
