import type { GoogleAuth, SignInResult } from '@/platform';

import type { FakeGoogleState, FakeGoogleStore } from './state';

export const TEST_ACCOUNT_EMAIL = 'meera@example.com';

/** The test login. It shows no consent page: `signIn` resolves to `signInResult`. */
export type FakeGoogleAuth = GoogleAuth & {
  /** Mutable. */
  signInResult: SignInResult;
  /** Makes the API answer 401 until the app refreshes its access token. */
  expireAccessToken: () => void;
  /** Invalidates the refresh token too, as when the user removes the app's access in their Google Account. */
  revokeAccess: () => void;
};

/** Returns the only access token that the API accepts, or `null` when no account is authorized. */
export function getValidAccessToken({ authorizedEmail, accessTokenGeneration }: FakeGoogleState): string | null {
  return authorizedEmail === null ? null : `${authorizedEmail}/${accessTokenGeneration}`;
}

export function createFakeGoogleAuth(store: FakeGoogleStore): FakeGoogleAuth {
  let cachedToken: string | null = null;

  const auth: FakeGoogleAuth = {
    signInResult: { status: 'signedIn', accountEmail: TEST_ACCOUNT_EMAIL },
    expireAccessToken: () => store.setState((state) => ({ accessTokenGeneration: state.accessTokenGeneration + 1 })),
    revokeAccess: () => store.setState({ authorizedEmail: null }),
    signIn: () => {
      if (auth.signInResult.status === 'signedIn') store.setState({ authorizedEmail: auth.signInResult.accountEmail });
      cachedToken = null;
      return Promise.resolve(auth.signInResult);
    },
    signOut: () => {
      auth.revokeAccess();
      return Promise.resolve({ isRevoked: true });
    },
    getAccessToken: (accountEmail, { forceRefresh }) => {
      if (accountEmail !== store.getState().authorizedEmail) return Promise.resolve(null);
      if (forceRefresh || cachedToken === null) cachedToken = getValidAccessToken(store.getState());
      return Promise.resolve(cachedToken);
    },
  };
  return auth;
}
