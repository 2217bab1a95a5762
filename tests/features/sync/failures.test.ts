import { HttpResponse } from 'msw';

import { buildErrorResponse } from '@dev/google';
import { interceptOnce } from '@tests/support/google';
import { createSyncFixture } from '@tests/support/sync-fixture';

let app;

beforeEach(async () => {
  app = await createSyncFixture();
});

function buildScopeError() {
  return HttpResponse.json({ error: { details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }] } }, { status: 403 });
}

test('sends nothing while offline', async () => {
  app.connectivity.setOnline(false);
  expect(await app.createSyncedEvent()).toMatchObject({ syncState: 'pending' });
  expect(app.google.requests).toEqual([]);
});

test('repeats a request with a refreshed access token after a 401', async () => {
  interceptOnce(app.google, 'insert', (respond) => {
    app.google.auth.expireAccessToken();
    return respond();
  });

  expect(await app.createSyncedEvent()).toMatchObject({ syncState: 'synced' });
  expect(app.listRequests('insert')).toHaveLength(2);
});

test.each([
  ['a dropped connection', 'network', () => HttpResponse.error()],
  ['a second 401', 'unauthorized', () => buildErrorResponse(401, 'authError')],
  ['a missing scope', 'unauthorized', buildScopeError],
  ['a 429', 'rateLimited', () => buildErrorResponse(429, 'rateLimitExceeded')],
  ['403 rateLimitExceeded', 'rateLimited', () => buildErrorResponse(403, 'rateLimitExceeded')],
  ['403 userRateLimitExceeded', 'rateLimited', () => buildErrorResponse(403, 'userRateLimitExceeded')],
  ['a 500', 'unavailable', () => buildErrorResponse(500, 'backendError')],
  ['an HTML page', 'unavailable', () => HttpResponse.html('<p>Wi-Fi sign-in</p>')],
  ["a proxy's 400", 'unavailable', () => HttpResponse.html('<p>Bad Request</p>', { status: 400 })],
])('%s stops the run as %s and leaves the event pending', async (_description, expectedFailure, buildResponse) => {
  app.google.setInterceptor(({ operation }, respond) => (operation === 'insert' ? buildResponse() : respond()));

  expect(await app.createSyncedEvent()).toMatchObject({ syncState: 'pending', isRejected: false });
  expect(app.getFailure()).toBe(expectedFailure);
});

test('a rate limit defers the remaining uploads to the next run', async () => {
  await app.createEvent({ title: 'First' });
  await app.createEvent({ title: 'Second' });
  interceptOnce(app.google, 'insert', () => buildErrorResponse(429, 'rateLimitExceeded'));

  await app.runSync();
  expect(app.listRequests('insert')).toHaveLength(1);

  await app.runSync();
  expect(app.calendar.listActiveEvents()).toHaveLength(2);
});

describe('after invalid_grant', () => {
  beforeEach(async () => {
    app.google.auth.revokeAccess();
    await app.createSyncedEvent();
  });

  test('the user has to sign in again and the edit stays pending', () => {
    expect(app.getFailure()).toBe('unauthorized');
    expect(app.listEvents()).toMatchObject([{ syncState: 'pending' }]);
  });

  test('signing in again uploads the edit', async () => {
    await app.signInAndSync();
    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Dentist' }]);
  });
});

describe("after one event's permanent 400", () => {
  let rejectedEvent;

  beforeEach(async () => {
    rejectedEvent = await app.createEvent({ title: 'Rejected' });
    interceptOnce(app.google, 'insert', () => buildErrorResponse(400, 'invalid'));
    await app.createSyncedEvent({ title: 'Accepted' });
  });

  test('the other event is uploaded and the run completes', () => {
    expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Accepted' }]);
    expect(app.getFailure()).toBeNull();
  });

  test('an automatic run does not repeat the request', async () => {
    await app.controller.requestRun();
    expect(app.listRequests('insert')).toHaveLength(2);
  });

  test('an automatic run uploads the event after an edit', async () => {
    await app.editEvent(rejectedEvent, { title: 'Corrected' });
    await app.controller.requestRun();
    expect(app.calendar.getEvent(rejectedEvent.remoteId).summary).toBe('Corrected');
  });

  test('Sync now repeats the request', async () => {
    await app.controller.syncNow();
    expect(app.calendar.getEvent(rejectedEvent.remoteId).summary).toBe('Rejected');
  });
});

test('shows an event again when Google rejects its delete', async () => {
  await app.deleteEvent(await app.importEvent());
  interceptOnce(app.google, 'delete', () => buildErrorResponse(403, 'forbiddenForNonOrganizer'));

  await app.runSync();

  expect(app.listEvents()).toMatchObject([{ title: 'Team meeting', isRejected: true }]);
});
