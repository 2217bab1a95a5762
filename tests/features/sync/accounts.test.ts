import { buildGoogleEvent, interceptOnce } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

const OTHER_EMAIL = 'arjun@example.com';

let app;

beforeEach(async () => {
  app = await createSyncFixture();
});

function listTitles() {
  return app
    .listEvents()
    .map(({ title }) => title)
    .sort();
}

describe('sign-out', () => {
  test('revokes the token and forgets the account', async () => {
    await app.runSync();
    await app.controller.signOut();
    expect(app.google.store.getState().authorizedEmail).toBeNull();
    expect(app.getSettings()).toEqual({ googleAccountEmail: null, lastSyncAt: null, syncToken: null });
  });

  test('removes only the imported events that hold nothing from the phone', async () => {
    await app.importEvent({ summary: 'Imported' });
    await app.createSyncedEvent({ title: 'Created' });
    await app.editEvent(await app.importEvent({ summary: 'With reminder' }), { reminderMinutes: 10 });
    await app.editEvent(await app.importEvent(), { title: 'Edited' });
    await app.createEvent({ title: 'Pending' });

    await app.controller.signOut();

    expect(listTitles()).toEqual(['Created', 'Edited', 'Pending', 'With reminder']);
  });

  test('followed by a sign-in duplicates nothing', async () => {
    await app.importEvent();
    await app.createSyncedEvent();
    await app.controller.signOut();

    await app.signInAndSync();

    expect(listTitles()).toEqual(['Dentist', 'Team meeting']);
    expect(app.calendar.listActiveEvents()).toHaveLength(2);
  });

  test('during a listing leaves no imported event and no syncToken', async () => {
    let signOut;
    interceptOnce(app.google, 'list', (respond) => {
      signOut = app.controller.signOut();
      return respond();
    });

    await app.importEvent();
    await signOut;

    expect(app.listEvents()).toEqual([]);
    expect(app.getSettings().syncToken).toBeNull();
  });
});

describe('after an account switch', () => {
  beforeEach(async () => {
    await app.importEvent({ summary: 'Imported from the first' });
    await app.createEvent({ title: 'Pending for the first' });
    app.google.openCalendar(OTHER_EMAIL).insertEvent(buildGoogleEvent({ summary: 'Imported from the second' }));
    await app.signInAndSync(OTHER_EMAIL);
  });

  test("the second account's events replace the imported events of the first", () => {
    expect(listTitles()).toEqual(['Imported from the second', 'Pending for the first']);
  });

  test('the pending change is not uploaded to the second account', () => {
    expect(app.listRequests('insert')).toEqual([]);
  });

  test('the pending change is uploaded when the first account signs in again', async () => {
    await app.signInAndSync();
    expect(app.calendar.listActiveEvents()).toContainEqual(
      expect.objectContaining({ summary: 'Pending for the first' }),
    );
  });
});

test.each(['cancelled', 'scopeDenied'])('a sign-in that ends as %s leaves the app signed out', async (status) => {
  await app.controller.signOut();
  app.google.auth.signInResult = { status };
  await app.controller.signIn();
  expect(app.getSettings().googleAccountEmail).toBeNull();
});
