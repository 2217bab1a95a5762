export type SignInResult =
  | { status: 'signedIn'; accountEmail: string }
  | { status: 'cancelled' }
  /** The user signed in without allowing access to the calendar. */
  | { status: 'scopeDenied' };

export type GoogleAuth = {
  /** Runs the consent flow and stores the refresh token. */
  signIn: () => Promise<SignInResult>;
  /** Removes the refresh token from the device and revokes it. `isRevoked` is `false` when Google was not reached. */
  signOut: () => Promise<{ isRevoked: boolean }>;
  /** Resolves to an access token, or to `null` when the device has no valid refresh token for `accountEmail`. */
  getAccessToken: (accountEmail: string, options: { forceRefresh: boolean }) => Promise<string | null>;
};
