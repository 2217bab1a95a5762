import { jwtDecode } from 'jwt-decode';
import { type AuthConfiguration, authorize, refresh, type RefreshResult } from 'react-native-app-auth';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import { type Instant, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { GoogleAuth, SignInResult } from '@/platform';

const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';
const REVOCATION_URL = 'https://oauth2.googleapis.com/revoke';
const TIMEOUT_SECONDS = 10;

/** The keychain item's username is the account's e-mail address, and its password is the refresh token. */
const KEYCHAIN_ITEM = { service: 'google-refresh-token' };

/** The library has no error code for a dismissed browser. These are AppAuth's messages on Android and iOS. */
const CANCELLATION_MESSAGE = /User cancelled flow|org\.openid\.appauth\.general\D+-3\b/;

type CachedToken = { accountEmail: string; accessToken: string; expiresAt: Instant };

function buildConfiguration(clientId: string): AuthConfiguration {
  const reversedClientId = clientId.split('.').reverse().join('.');
  return {
    clientId,
    redirectUrl: `${reversedClientId}:/oauth2redirect`,
    scopes: [CALENDAR_SCOPE, 'openid', 'email'],
    usePKCE: true,
    connectionTimeoutSeconds: TIMEOUT_SECONDS,
    serviceConfiguration: {
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
    },
  };
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function isCancellation(error: unknown): boolean {
  return hasErrorCode(error, 'access_denied') || (error instanceof Error && CANCELLATION_MESSAGE.test(error.message));
}

/** The library's `revoke` has no timeout and ignores the status. Google answers 400 for a token that is already invalid. */
function revokeToken(refreshToken: string): Promise<boolean> {
  return fetch(REVOCATION_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `token=${encodeURIComponent(refreshToken)}`,
    signal: AbortSignal.timeout(TIMEOUT_SECONDS * SECOND_MS),
  }).then(
    (response) => response.ok || response.status === 400,
    () => false,
  );
}

/** `clientId` is the OAuth client id of the running platform. */
export function createNativeGoogleAuth(clientId: string): GoogleAuth {
  const configuration = buildConfiguration(clientId);
  let cachedToken: CachedToken | null = null;

  async function storeTokens(accountEmail: string, tokens: RefreshResult): Promise<void> {
    const { accessToken, accessTokenExpirationDate, refreshToken } = tokens;
    if (refreshToken) {
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      await setGenericPassword(accountEmail, refreshToken, { ...KEYCHAIN_ITEM, accessible });
    }
    cachedToken = { accountEmail, accessToken, expiresAt: Date.parse(accessTokenExpirationDate) - MINUTE_MS };
  }

  async function signIn(): Promise<SignInResult> {
    try {
      const result = await authorize({ ...configuration, additionalParameters: { prompt: 'select_account' } });
      if (!result.scopes.includes(CALENDAR_SCOPE)) return { status: 'scopeDenied' };
      const { email } = jwtDecode<{ email: string }>(result.idToken);
      await storeTokens(email, result);
      return { status: 'signedIn', accountEmail: email };
    } catch (error) {
      if (isCancellation(error)) return { status: 'cancelled' };
      throw error;
    }
  }

  async function signOut(): Promise<{ isRevoked: boolean }> {
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    cachedToken = null;
    await resetGenericPassword(KEYCHAIN_ITEM);
    return { isRevoked: credentials === false || (await revokeToken(credentials.password)) };
  }

  async function refreshAccessToken(accountEmail: string): Promise<string | null> {
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    if (credentials === false || credentials.username !== accountEmail) return null;
    try {
      const tokens = await refresh(configuration, { refreshToken: credentials.password });
      await storeTokens(accountEmail, tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_grant')) return null;
      throw error;
    }
  }

  return {
    signIn,
    signOut,
    getAccessToken: async (accountEmail, { forceRefresh }) =>
      !forceRefresh && cachedToken?.accountEmail === accountEmail && Date.now() < cachedToken.expiresAt
        ? cachedToken.accessToken
        : refreshAccessToken(accountEmail),
  };
}
