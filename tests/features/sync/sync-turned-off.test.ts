import { buildErrorResponse } from '@dev/google';
import { interceptOnce } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

let app;

beforeEach(async () => {
  app = await createSyncFixture();
});

describe('after sync is turned off for an event', () => {
  async function createAndTurnOff(options) {
    const event = await app.editEvent(await app.createSyncedEvent(), { syncEnabled: false }, options);
    await app.runSync();
    return event;
  }

  test.each([
    [true, 0],
    [false, 1],
  ])('removeFromGoogle %s leaves the local event and %i copies', async (removeFromGoogle, expectedCount) => {
    await createAndTurnOff({ removeFromGoogle });
    expect(app.listEvents()).toMatchObject([{ title: 'Dentist', syncState: 'local' }]);
    expect(app.calendar.listActiveEvents()).toHaveLength(expectedCount);
  });

  test('an edit of the remaining copy is neither applied nor imported', async () => {
    const event = await createAndTurnOff({ removeFromGoogle: false });
    app.calendar.patchEvent(event.remoteId, { summary: 'Doctor' });
    await app.runSync();
    expect(app.listEvents()).toMatchObject([{ title: 'Dentist' }]);
  });

  test('the remaining copy is not imported after a local delete', async () => {
    await app.deleteEvent(await createAndTurnOff({ removeFromGoogle: false }));
    app.google.expireSyncTokens();
    await app.runSync();
    expect(app.listEvents()).toEqual([]);
  });

  test.each([true, false])('turning it on again after removeFromGoogle %s gives one copy', async (removeFromGoogle) => {
    await app.editEvent(await createAndTurnOff({ removeFromGoogle }), { syncEnabled: true, title: 'Doctor' });
    await app.runSync();
    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Doctor' }]);
  });
});

describe('while the removal of a copy is waiting', () => {
  let event;

  beforeEach(async () => {
    event = await app.createSyncedEvent();
    await app.editEvent(event, { syncEnabled: false }, { removeFromGoogle: true });
  });

  test('an edit stays on the phone', async () => {
    await app.editEvent(event, { title: 'Doctor' });
    await app.runSync();
    expect(app.listEvents()).toMatchObject([{ title: 'Doctor', syncState: 'local' }]);
    expect(app.calendar.listActiveEvents()).toEqual([]);
  });

  test('a rejection by Google leaves one event, with sync on', async () => {
    interceptOnce(app.google, 'delete', () => buildErrorResponse(403, 'forbiddenForNonOrganizer'));
    await app.runSync();
    expect(app.listEvents()).toMatchObject([{ id: event.id, syncEnabled: true, isRejected: true }]);
  });

  test.each([
    ['keepLocal', { title: 'Dentist', syncEnabled: false }, 0],
    ['acceptRemote', { title: 'Doctor', syncEnabled: true }, 1],
  ])('an edit in Google, resolved with %s, leaves one event', async (choice, expectedEvent, expectedRemoteCount) => {
    app.calendar.patchEvent(event.remoteId, { summary: 'Doctor' });
    await app.runSync();

    await app.controller.resolveConflict(app.getEvents().listUnsyncedEvents()[0].id, choice);
    await app.runSync();

    expect(app.listEvents()).toMatchObject([expectedEvent]);
    expect(app.calendar.listActiveEvents()).toHaveLength(expectedRemoteCount);
  });
});
