import { findControl, openFromMore, pressControl } from './interactions';

/** Waits in Settings until no sync is running. The progress row replaces Sync now during a run. */
export async function waitForSyncEnd() {
  await findControl('Sync now');
}

export async function signInFromSettings() {
  await openFromMore('Settings');
  await pressControl('Sign in with Google');
  await waitForSyncEnd();
}
