import { HttpResponse } from 'msw';

import { interceptOnce, loseResponse } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

let app;

beforeEach(async () => {
  app = await createSyncFixture();
});

/** Runs `action` after Google has applied the next request of `operation` and before the app has the response. */
function runWhileInFlight(operation, action) {
  interceptOnce(app.google, operation, async (respond) => {
    const response = respond();
    await action();
    return response;
  });
}

test('inserts an event under its own id, without Google reminders', async () => {
  const event = await app.createSyncedEvent({ notes: 'Bring X-rays', reminderMinutes: 30 });

  expect(app.calendar.listActiveEvents()).toMatchObject([
    {
      id: event.remoteId,
      etag: event.remoteEtag,
      summary: 'Dentist',
      description: 'Bring X-rays',
      start: { dateTime: '2027-01-15T04:30:00.000Z' },
      reminders: { useDefault: false, overrides: [] },
    },
  ]);
});

test('does not upload an event without sync', async () => {
  await app.createSyncedEvent({ syncEnabled: false });
  expect(app.calendar.listActiveEvents()).toEqual([]);
});

test('patches only the changed field, with If-Match', async () => {
  const event = await app.importEvent();
  await app.editEvent(event, { title: 'Review' });

  await app.runSync();

  const [request] = app.listRequests('patch');
  expect(request.body).toEqual({ summary: 'Review' });
  expect(request.headers.get('If-Match')).toBe(event.remoteEtag);
});

test('clears the description when the notes are removed', async () => {
  const event = await app.createSyncedEvent({ notes: 'Bring X-rays' });
  await app.editEvent(event, { notes: null });
  await app.runSync();
  expect(app.calendar.getEvent(event.remoteId)).not.toHaveProperty('description');
});

test('deletes with If-Match, then drops the tombstone', async () => {
  const event = await app.createSyncedEvent();
  await app.deleteEvent(event);

  await app.runSync();

  expect(app.listRequests('delete')[0].headers.get('If-Match')).toBe(event.remoteEtag);
  expect(app.calendar.listActiveEvents()).toEqual([]);
  expect(app.getEvents().findById(event.id)).toBeNull();
});

test('counts the 410 of an already deleted event as a completed delete', async () => {
  const event = await app.createSyncedEvent();
  await app.deleteEvent(event);
  runWhileInFlight('list', () => app.calendar.deleteEvent(event.remoteId));

  await app.runSync();

  expect(app.getFailure()).toBeNull();
  expect(app.getEvents().findById(event.id)).toBeNull();
});

describe('after a lost insert response', () => {
  let event;

  beforeEach(async () => {
    interceptOnce(app.google, 'insert', loseResponse);
    event = await app.createSyncedEvent();
    await app.restartApp();
  });

  function omitEventFromNextListing() {
    interceptOnce(app.google, 'list', () => HttpResponse.json({ nextSyncToken: app.getSettings().syncToken }));
  }

  test('adopts the copy from the next listing', async () => {
    await app.runSync();
    expect(app.listRequests('insert')).toHaveLength(1);
    expect(app.listEvents()).toMatchObject([{ id: event.id, syncState: 'synced' }]);
  });

  test('adopts the copy after the repeated insert gets a 409', async () => {
    omitEventFromNextListing();

    await app.runSync();

    expect(app.listRequests('insert')).toHaveLength(2);
    expect(app.calendar.listActiveEvents()).toHaveLength(1);
    expect(app.listEvents()).toMatchObject([{ id: event.id, syncState: 'synced' }]);
  });

  test('uploads a later edit without a conflict', async () => {
    await app.editEvent(event, { title: 'Doctor' });
    await app.runSync();
    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Doctor' }]);
  });

  test('deletes the copy whose etag it never received', async () => {
    await app.deleteEvent(event);
    omitEventFromNextListing();
    await app.runSync();
    expect(app.calendar.listActiveEvents()).toEqual([]);
  });
});

describe('while an upload is in flight', () => {
  test('an edit during the insert reaches both sides', async () => {
    const event = await app.createEvent();
    runWhileInFlight('insert', () => app.editEvent(event, { title: 'Doctor' }));

    await app.runSync();

    expect(app.listEvents()).toMatchObject([{ title: 'Doctor', syncState: 'synced' }]);
    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Doctor' }]);
  });

  test('an edit that reverts the patch reaches both sides', async () => {
    const event = await app.editEvent(await app.createSyncedEvent(), { title: 'Doctor' });
    runWhileInFlight('patch', () => app.editEvent(event, { title: 'Dentist' }));

    await app.runSync();

    expect(app.listEvents()).toMatchObject([{ title: 'Dentist', syncState: 'synced' }]);
    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Dentist' }]);
  });

  test('a delete during the insert reaches both sides', async () => {
    const event = await app.createEvent();
    runWhileInFlight('insert', () => app.deleteEvent(event));

    await app.runSync();

    expect(app.listEvents()).toEqual([]);
    expect(app.calendar.listActiveEvents()).toEqual([]);
  });
});
