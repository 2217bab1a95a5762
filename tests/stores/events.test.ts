import { loadEventsStore } from '@/stores/events';
import { createFakeClock } from '@dev/stand-ins/clock';
import { createMemoryStorage } from '@dev/stand-ins/storage';
import { buildEventFields } from '@tests/support/events';

const SIGNED_OUT = { accountEmail: null };
const ALL_DAY_SCHEDULE = { allDay: true, start: '2027-01-15', end: '2027-01-15' };

let storage;
let store;

beforeEach(async () => {
  storage = createMemoryStorage();
  await reloadStore();
});

async function reloadStore() {
  store = await loadEventsStore({ storage, clock: createFakeClock(Date.parse('2027-01-14T04:00Z')) });
}

function createEvent(overrides = {}) {
  return store.getState().createEvent(buildEventFields(overrides), SIGNED_OUT);
}

function listEvents() {
  return store.getState().events.listEvents();
}

test('loads a created event after a restart', async () => {
  const event = await createEvent({ notes: 'Bring X-rays', reminderMinutes: 30 });
  await reloadStore();
  expect(listEvents()).toEqual([event]);
});

test('removes the key of a deleted event', async () => {
  const event = await createEvent();
  await store.getState().deleteEvent(event);
  expect(storage.entries.size).toBe(0);
});

test('writes only the key of the updated event', async () => {
  const [event] = await Promise.all([createEvent(), createEvent()]);
  const setMany = jest.spyOn(storage, 'setMany');

  await store.getState().updateEvent(event, buildEventFields({ title: 'Doctor' }), SIGNED_OUT);

  expect(setMany.mock.calls).toEqual([[{ [`events/${event.id}`]: expect.stringContaining('Doctor') }]]);
});

test.each([
  ['an instant in UTC', {}, '2027-01-15T04:30:00.000Z'],
  ['an all-day date as midnight without an offset', ALL_DAY_SCHEDULE, '2027-01-15T00:00:00'],
])('stores %s', async (_description, overrides, expectedStart) => {
  const event = await createEvent(overrides);
  expect(JSON.parse(storage.entries.get(`events/${event.id}`)).value.start).toBe(expectedStart);
});

test('rejects invalid fields without writing', async () => {
  await expect(createEvent({ title: ' ' })).rejects.toThrow('titleRequired');
  expect(storage.entries.size).toBe(0);
});

test('keeps the previous event when a write fails', async () => {
  const event = await createEvent();
  storage.setFailure('write');

  const update = store.getState().updateEvent(event, buildEventFields({ title: 'Doctor' }), SIGNED_OUT);

  await expect(update).rejects.toThrow('storage write failed');
  expect(listEvents()).toEqual([event]);
});

test('a transaction reads the result of an update that has not finished', async () => {
  const event = await createEvent();
  const { updateEvent, runTransaction } = store.getState();

  await Promise.all([
    updateEvent(event, buildEventFields({ title: 'Doctor' }), SIGNED_OUT),
    runTransaction((events) => ({ savedEvents: [{ ...events.findById(event.id), remoteEtag: '"2"' }] })),
  ]);

  expect(listEvents()).toMatchObject([{ title: 'Doctor', remoteEtag: '"2"' }]);
});

describe.each([
  ['truncated JSON', '{"version":1,"value":{"id":"corr'],
  ['missing fields', '{"version":1,"value":{"id":"corrupt"}}'],
])('a corrupt record with %s', (_description, corruptText) => {
  beforeEach(async () => {
    await createEvent();
    storage.entries.set('events/corrupt', corruptText);
    await reloadStore();
  });

  test('is counted and does not hide the other events', () => {
    expect(store.getState().unreadableCount).toBe(1);
    expect(listEvents()).toMatchObject([{ title: 'Dentist' }]);
  });

  test('survives a later save', async () => {
    await createEvent();
    expect(storage.entries.get('events/corrupt')).toBe(corruptText);
  });
});

describe('after the device zone changes from India to California', () => {
  function countEventsFromJanuary14(timeZone) {
    const eventsByDay = store.getState().events.listEventsByDay('2027-01-14', 2, timeZone);
    return eventsByDay.map((events) => events.length);
  }

  test('an all-day event keeps its date', async () => {
    await createEvent(ALL_DAY_SCHEDULE);
    expect(countEventsFromJanuary14('Asia/Kolkata')).toEqual([0, 1]);
    expect(countEventsFromJanuary14('America/Los_Angeles')).toEqual([0, 1]);
  });

  test('a morning event keeps its instant, which is on the previous date', async () => {
    await createEvent();
    expect(countEventsFromJanuary14('Asia/Kolkata')).toEqual([0, 1]);
    expect(countEventsFromJanuary14('America/Los_Angeles')).toEqual([1, 0]);
  });
});
