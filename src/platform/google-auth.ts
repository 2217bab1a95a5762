export type GoogleAuth = {
  /** Runs the consent flow. Resolves to the account's e-mail address, or to `null` when the user cancels. */
  signIn: () => Promise<string | null>;
  /** Revokes the refresh token and removes it from the device. */
  signOut: () => Promise<void>;
  /** Resolves to an access token, or to `null` when the refresh token is missing or no longer valid. */
  getAccessToken: (options: { forceRefresh: boolean }) => Promise<string | null>;
};
