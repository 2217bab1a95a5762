import { HttpResponse } from 'msw';

import { listIntegers } from '@/domain/arrays';
import { DAY_MS } from '@/domain/time';
import { buildErrorResponse } from '@dev/google';
import { buildGoogleEvent, interceptOnce } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

let app;

beforeEach(async () => {
  app = await createSyncFixture();
});

test('imports an event without adding a reminder', async () => {
  expect(await app.importEvent({ description: 'Room 4' })).toMatchObject({
    title: 'Team meeting',
    notes: 'Room 4',
    start: Date.parse('2027-01-20T16:00+05:30'),
    reminderMinutes: null,
    syncState: 'synced',
  });
});

test.each([
  ['2026-01-20', 1],
  ['2026-01-05', 0],
])('imports from one year back: an event on %s gives %i events', async (date, expectedCount) => {
  await app.importEvent({ start: { dateTime: `${date}T10:00:00Z` }, end: { dateTime: `${date}T11:00:00Z` } });
  expect(app.listEvents()).toHaveLength(expectedCount);
});

test('does not import a birthday', async () => {
  expect(await app.importEvent({ eventType: 'birthday' })).toBeNull();
});

test('applies a remote edit and keeps the reminder', async () => {
  const event = await app.createSyncedEvent({ reminderMinutes: 30 });
  app.calendar.patchEvent(event.remoteId, { summary: 'Doctor' });

  await app.runSync();

  expect(app.listEvents()).toMatchObject([{ id: event.id, title: 'Doctor', reminderMinutes: 30 }]);
});

test('sends the stored syncToken after a restart', async () => {
  await app.importEvent();
  const { syncToken } = app.getSettings();
  await app.restartApp();

  await app.runSync();

  expect(app.listRequests('list').map(({ parameters }) => parameters.get('syncToken'))).toEqual([null, syncToken]);
});

test('removes a cancelled event that has only an id', async () => {
  const event = await app.importEvent();
  const page = { items: [{ id: event.remoteId, status: 'cancelled' }], nextSyncToken: 'next' };
  interceptOnce(app.google, 'list', () => HttpResponse.json(page));

  await app.runSync();

  expect(app.listEvents()).toEqual([]);
});

test('continues after an empty page', async () => {
  interceptOnce(app.google, 'list', () => HttpResponse.json({ items: [], nextPageToken: '0' }));
  expect(await app.importEvent()).toMatchObject({ title: 'Team meeting' });
});

test('keeps the previous syncToken when a page cannot be stored', async () => {
  app.storage.setFailure('write');
  await app.importEvent();
  expect(app.getFailure()).toBe('storage');
  expect(app.getSettings().syncToken).toBeNull();
});

test('does not import an event twice when only the removals of its page fail', async () => {
  app.calendar.deleteEvent((await app.importEvent()).remoteId);
  jest.spyOn(app.storage, 'removeMany').mockRejectedValueOnce(new Error('storage write failed'));
  await app.importEvent({ summary: 'Review' });

  await app.runSync();
  await app.restartApp();

  expect(app.listEvents()).toMatchObject([{ title: 'Review' }]);
});

describe('after a failure on page 2', () => {
  beforeEach(async () => {
    listIntegers(1, 260).forEach((number) =>
      app.calendar.insertEvent(buildGoogleEvent({ summary: `Event ${number}` })),
    );
    interceptOnce(app.google, 'list', () => buildErrorResponse(500, 'backendError'), { skipCount: 1 });
    await app.runSync();
  });

  test('page 1 is stored and the syncToken is not', () => {
    expect(app.listEvents()).toHaveLength(250);
    expect(app.getSettings()).toMatchObject({ syncToken: null, lastSyncAt: null });
  });

  test('the next run imports the rest without duplicates', async () => {
    await app.runSync();
    expect(app.listEvents()).toHaveLength(260);
  });
});

describe('recurring events', () => {
  let occurrences;

  beforeEach(async () => {
    occurrences = app.calendar.insertWeeklySeries(buildGoogleEvent(), 3);
    await app.runSync();
  });

  test('are imported as single occurrences', () => {
    const expectedStarts = ['01-20', '01-27', '02-03'].map((date) => Date.parse(`2027-${date}T16:00+05:30`));
    expect(app.listEvents().map((event) => event.start)).toEqual(expectedStarts);
  });

  test('an edit changes one occurrence', async () => {
    await app.editEvent(app.listEvents()[1], { title: 'Review' });
    await app.runSync();
    const summaries = occurrences.map(({ id }) => app.calendar.getEvent(id).summary);
    expect(summaries).toEqual(['Team meeting', 'Review', 'Team meeting']);
  });

  test('a cancelled occurrence is removed alone', async () => {
    app.calendar.deleteEvent(occurrences[1].id);
    await app.runSync();
    expect(app.listEvents().map((event) => event.remoteId)).toEqual([occurrences[0].id, occurrences[2].id]);
  });
});

describe('the full resync after a 410', () => {
  async function runFullResync() {
    app.google.expireSyncTokens();
    await app.runSync();
  }

  test('keeps local events and uploads pending edits and inserts', async () => {
    await app.editEvent(await app.createSyncedEvent(), { title: 'Edited' });
    await app.createEvent({ title: 'Inserted' });
    await app.createEvent({ title: 'Local', syncEnabled: false });

    await runFullResync();

    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Edited' }, { summary: 'Inserted' }]);
    expect(Object.fromEntries(app.listEvents().map(({ title, syncState }) => [title, syncState]))).toEqual({
      Edited: 'synced',
      Inserted: 'synced',
      Local: 'local',
    });
  });

  test.each(['createSyncedEvent', 'importEvent'])('removes an event from %s that Google deleted', async (method) => {
    app.calendar.deleteEvent((await app[method]()).remoteId);
    await runFullResync();
    expect(app.listEvents()).toEqual([]);
  });

  test('keeps an imported event that is now older than the listing', async () => {
    const event = await app.importEvent();
    app.clock.setNow(event.end + 400 * DAY_MS);
    await runFullResync();
    expect(app.listEvents()).toEqual([event]);
  });

  test('keeps an event from the phone that the listing omits but Google still has', async () => {
    const event = await app.createSyncedEvent();
    interceptOnce(app.google, 'list', () => HttpResponse.json({ nextSyncToken: 'next' }), { skipCount: 1 });
    await runFullResync();
    expect(app.listEvents()).toEqual([event]);
  });
});

test.each([
  ['2100-12-31', 1],
  ['2101-01-01', 0],
])('an event from %s to the year 9999 gives %i local events', async (date, expectedCount) => {
  await app.importEvent({ start: { date }, end: { date: '9999-12-31' } });
  expect(app.getFailure()).toBeNull();
  expect(app.listEvents()).toHaveLength(expectedCount);
});
