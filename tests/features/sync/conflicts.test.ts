import { interceptOnce } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

let app;
let event;

beforeEach(async () => {
  app = await createSyncFixture();
  event = await app.createSyncedEvent();
});

const LOCAL_CHANGES = {
  edit: () => app.editEvent(event, { title: 'Phone title' }),
  delete: () => app.deleteEvent(event),
};

const REMOTE_CHANGES = {
  edit: () => app.calendar.patchEvent(event.remoteId, { summary: 'Google title' }),
  delete: () => app.calendar.deleteEvent(event.remoteId),
};

describe.each([
  ['edit', 'edit', ['Phone title'], ['Google title']],
  ['edit', 'delete', ['Phone title'], []],
  ['delete', 'edit', [], ['Google title']],
])('a local %s against a remote %s', (localChange, remoteChange, localTitles, remoteTitles) => {
  beforeEach(() => LOCAL_CHANGES[localChange]());

  function listTitles() {
    const local = app.listEvents().map(({ title }) => title);
    return { local, remote: app.calendar.listActiveEvents().map(({ summary }) => summary) };
  }

  test('is a conflict that keeps both versions when the listing has a new etag', async () => {
    REMOTE_CHANGES[remoteChange]();

    await app.runSync();

    expect(app.getEvents().findById(event.id).syncState).toBe('conflict');
    expect(listTitles()).toEqual({ local: localTitles, remote: remoteTitles });
  });

  test('is a conflict that keeps both versions when the upload gets a 412', async () => {
    interceptOnce(app.google, localChange === 'edit' ? 'patch' : 'delete', (respond) => {
      REMOTE_CHANGES[remoteChange]();
      return respond();
    });

    await app.runSync();

    expect(app.getEvents().findById(event.id).syncState).toBe('conflict');
    expect(listTitles()).toEqual({ local: localTitles, remote: remoteTitles });
  });

  test.each([
    ['keepLocal', localTitles],
    ['acceptRemote', remoteTitles],
  ])('resolves with %s, after a restart, to the same version on both sides', async (choice, expectedTitles) => {
    REMOTE_CHANGES[remoteChange]();
    await app.runSync();
    await app.restartApp();

    await app.controller.resolveConflict(event.id, choice);
    await app.runSync();

    expect(listTitles()).toEqual({ local: expectedTitles, remote: expectedTitles });
    expect(app.getEvents().listUnsyncedEvents()).toEqual([]);
  });
});

test('a 412 caused by a field that the app does not store is not a conflict', async () => {
  await LOCAL_CHANGES.edit();
  interceptOnce(app.google, 'patch', (respond) => {
    app.calendar.patchEvent(event.remoteId, { location: 'Adyar' });
    return respond();
  });

  await app.runSync();

  expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Phone title', location: 'Adyar' }]);
});
