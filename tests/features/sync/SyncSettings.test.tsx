import { act, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildErrorResponse, TEST_ACCOUNT_EMAIL } from '@dev/google';
import { seedUnsyncedEvent } from '@dev/sample-data/sync';
import { findControl, openFromMore, openTab, pressControl, renderApp } from '@tests/support';
import { interceptOnce } from '@tests/support/google';
import { signInFromSettings, waitForSyncEnd } from '@tests/support/sync-interactions';

const PENDING_SCENARIO = { seeds: [seedUnsyncedEvent('Dentist'), seedUnsyncedEvent('Pongal lunch')] };

async function pressSignIn() {
  await openFromMore('Settings');
  await pressControl('Sign in with Google');
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out of Google?');
  await pressControl('Sign out');
}

test('says that sync is not set up in a build without client ids', async () => {
  await renderApp({ isSyncConfigured: false });
  await openFromMore('Settings');
  expect(await screen.findByText('Sync is not set up')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in with Google')).toBeNull();
});

test('shows the account and the last sync after a sign-in', async () => {
  await renderApp();
  await signInFromSettings();
  expect(await screen.findByText('Last synced 9:41 AM')).toBeOnTheScreen();
  expect(screen.getByText(TEST_ACCOUNT_EMAIL)).toBeOnTheScreen();
});

test.each([
  ['a denied scope', () => Promise.resolve({ status: 'scopeDenied' }), /allow access to your calendar/],
  ['an error', () => Promise.reject(new Error('browser_not_found')), /Couldn't sign in/],
])('explains a sign-in that ends in %s', async (_description, signIn, expectedMessage) => {
  const { google } = await renderApp();
  google.auth.signIn = signIn;
  await pressSignIn();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows the progress of the uploads', async () => {
  const { google } = await renderApp(PENDING_SCENARIO);
  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  interceptOnce(google, 'insert', (respond) => responseGate.then(respond), { skipCount: 1 });

  await pressSignIn();

  expect(await screen.findByText('Sending 2 of 2…')).toBeOnTheScreen();
  await act(releaseResponse);
  await waitForSyncEnd();
});

test('shows the pending count while offline', async () => {
  const app = await renderApp(PENDING_SCENARIO);
  await app.setOnline(false);

  await pressSignIn();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Changes waiting')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test.each([
  [/Couldn't reach Google/, () => HttpResponse.error()],
  [/Google is busy/, () => buildErrorResponse(429, 'rateLimitExceeded')],
  [/Google Calendar is unavailable/, () => buildErrorResponse(500, 'backendError')],
])('shows the failure message %s', async (expectedMessage, buildResponse) => {
  const { google } = await renderApp();
  google.setInterceptor(buildResponse);
  await pressSignIn();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('says so when a sync cannot be stored', async () => {
  const { storage } = await renderApp();
  await signInFromSettings();
  storage.setFailure('write');

  await pressControl('Sync now');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
});

describe('with a dead token', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await signInFromSettings();
    app.google.auth.revokeAccess();
    await pressControl('Sync now');
    await findControl('Sign in again');
  });

  test('Sign in again resumes sync', async () => {
    await app.setNow('2027-01-14T10:15+05:30');
    await pressControl('Sign in again');
    expect(await screen.findByText('Last synced 10:15 AM')).toBeOnTheScreen();
  });

  test('the calendar offers Sign in again too', async () => {
    await openTab('Calendar');
    expect(await findControl('Sign in again')).toBeOnTheScreen();
  });
});

test('opens a rejected event in the editor', async () => {
  const { google } = await renderApp(PENDING_SCENARIO);
  interceptOnce(google, 'insert', () => buildErrorResponse(400, 'invalid'));
  await signInFromSettings();

  await pressControl("Dentist, Google didn't accept this change");

  expect(await screen.findByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('names the account that pending changes wait for after a sign-out', async () => {
  const app = await renderApp(PENDING_SCENARIO);
  await app.setOnline(false);
  await pressSignIn();

  await confirmSignOut();

  expect(await screen.findByText('Changes waiting until this account signs in: 2')).toBeOnTheScreen();
  expect(screen.getByText(TEST_ACCOUNT_EMAIL)).toBeOnTheScreen();
});

test('says so when a sign-out could not revoke the token', async () => {
  const { google } = await renderApp();
  google.auth.signOut = async () => ({ isRevoked: false });
  await signInFromSettings();

  await confirmSignOut();

  expect(await screen.findByText(/Signed out, but Google couldn't be reached/)).toBeOnTheScreen();
});
