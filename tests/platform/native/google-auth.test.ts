import { authorize, refresh } from 'react-native-app-auth';

import { HOUR_MS, SECOND_MS, toIsoString } from '@/domain/time';
import { createNativeGoogleAuth } from '@/platform/native/google-auth';

const mockKeychain = new Map();

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn(), refresh: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) => mockKeychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

const CLIENT_ID = '123-abc.apps.googleusercontent.com';
const EMAIL = 'meera@example.com';
const SCOPES = ['https://www.googleapis.com/auth/calendar.events.owned', 'openid', 'email'];

function buildAuthorizeResult(overrides = {}) {
  return {
    accessToken: 'first-token',
    accessTokenExpirationDate: toIsoString(Date.now() + HOUR_MS),
    refreshToken: '1//refresh',
    idToken: `header.${Buffer.from(JSON.stringify({ email: EMAIL })).toString('base64url')}.signature`,
    scopes: SCOPES,
    ...overrides,
  };
}

function buildNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

let auth;

beforeEach(() => {
  mockKeychain.clear();
  authorize.mockReset().mockResolvedValue(buildAuthorizeResult());
  refresh.mockReset().mockResolvedValue(buildAuthorizeResult({ accessToken: 'refreshed-token', refreshToken: null }));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  auth = createNativeGoogleAuth(CLIENT_ID);
});

describe('signIn', () => {
  test('requests the scopes with PKCE and the redirect of the reversed client id', async () => {
    await auth.signIn();
    const redirectUrl = 'com.googleusercontent.apps.123-abc:/oauth2redirect';
    expect(authorize).toHaveBeenCalledWith(expect.objectContaining({ scopes: SCOPES, usePKCE: true, redirectUrl }));
  });

  test('resolves to the e-mail address in the ID token', async () => {
    expect(await auth.signIn()).toEqual({ status: 'signedIn', accountEmail: EMAIL });
  });

  test('stores the refresh token in the keychain', async () => {
    await auth.signIn();
    expect([...mockKeychain.values()]).toEqual([{ username: EMAIL, password: '1//refresh' }]);
  });

  test('stores nothing when the calendar scope is not granted', async () => {
    authorize.mockResolvedValue(buildAuthorizeResult({ scopes: ['openid', 'email'] }));
    expect(await auth.signIn()).toEqual({ status: 'scopeDenied' });
    expect(mockKeychain.size).toBe(0);
  });

  test.each([
    ['access_denied', 'access_denied'],
    ['authentication_error', 'User cancelled flow'],
    ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
  ])('treats %s "%s" as a cancellation', async (code, message) => {
    authorize.mockRejectedValue(buildNativeError(code, message));
    expect(await auth.signIn()).toEqual({ status: 'cancelled' });
  });

  test('rejects with any other error', async () => {
    authorize.mockRejectedValue(buildNativeError('browser_not_found'));
    await expect(auth.signIn()).rejects.toThrow('browser_not_found');
  });
});

describe('getAccessToken', () => {
  beforeEach(() => auth.signIn());

  test.each([
    [false, 'first-token'],
    [true, 'refreshed-token'],
  ])('with forceRefresh %s resolves to %s', async (forceRefresh, expectedToken) => {
    expect(await auth.getAccessToken(EMAIL, { forceRefresh })).toBe(expectedToken);
  });

  test('refreshes a token that expires within a minute', async () => {
    const accessTokenExpirationDate = toIsoString(Date.now() + 30 * SECOND_MS);
    authorize.mockResolvedValue(buildAuthorizeResult({ accessTokenExpirationDate }));
    await auth.signIn();
    expect(await auth.getAccessToken(EMAIL, { forceRefresh: false })).toBe('refreshed-token');
  });

  test('uses the stored refresh token after a restart', async () => {
    await createNativeGoogleAuth(CLIENT_ID).getAccessToken(EMAIL, { forceRefresh: false });
    expect(refresh).toHaveBeenCalledWith(expect.anything(), { refreshToken: '1//refresh' });
  });

  test('resolves to null for another account', async () => {
    expect(await auth.getAccessToken('arjun@example.com', { forceRefresh: false })).toBeNull();
  });

  test('resolves to null after invalid_grant', async () => {
    refresh.mockRejectedValue(buildNativeError('invalid_grant'));
    expect(await auth.getAccessToken(EMAIL, { forceRefresh: true })).toBeNull();
  });

  test('rejects after a network failure', async () => {
    refresh.mockRejectedValue(buildNativeError('token_refresh_failed', 'Network error'));
    await expect(auth.getAccessToken(EMAIL, { forceRefresh: true })).rejects.toThrow('Network error');
  });
});

describe('signOut', () => {
  beforeEach(() => auth.signIn());

  test('revokes the refresh token', async () => {
    expect(await auth.signOut()).toEqual({ isRevoked: true });
    const expectedRequest = expect.objectContaining({ method: 'POST', body: 'token=1%2F%2Frefresh' });
    expect(fetch).toHaveBeenLastCalledWith('https://oauth2.googleapis.com/revoke', expectedRequest);
  });

  test('removes both tokens even when Google is not reachable', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await auth.signOut()).toEqual({ isRevoked: false });
    expect(await auth.getAccessToken(EMAIL, { forceRefresh: false })).toBeNull();
  });
});
