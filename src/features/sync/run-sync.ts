import { createGoogleCalendarClient } from '@/api/google-calendar';
import { pullChanges, pushChanges, type SyncProgress, type SyncRun } from '@/domain/sync';
import type { GoogleAuth, Services } from '@/platform';
import type { EventsStore } from '@/stores/events';
import type { SyncStore } from '@/stores/sync';

export type SyncDependencies = Pick<Services, 'clock' | 'connectivity' | 'googleCalendarUrl'> & {
  googleAuth: GoogleAuth;
  eventsStore: EventsStore;
  syncStore: SyncStore;
};

export type RunOptions = { signal: AbortSignal; reportProgress: (progress: SyncProgress) => void };

/** Pulls Google's changes, then pushes the phone's. Does nothing while signed out or offline. */
export async function runSync(dependencies: SyncDependencies, { signal, reportProgress }: RunOptions): Promise<void> {
  const { clock, connectivity, googleAuth, googleCalendarUrl, eventsStore, syncStore } = dependencies;
  const { value, updateValue } = syncStore.getState();
  const accountEmail = value.googleAccountEmail;
  if (accountEmail === null || !connectivity.isOnline()) return;

  const run: SyncRun = {
    accountEmail,
    startedAt: clock.getNow(),
    calendar: createGoogleCalendarClient({
      baseUrl: googleCalendarUrl,
      getAccessToken: (options) => googleAuth.getAccessToken(accountEmail, options),
      signal,
    }),
    getEvents: () => eventsStore.getState().events,
    runTransaction: eventsStore.getState().runTransaction,
    reportProgress,
  };

  const syncToken = await pullChanges(run, value.syncToken);
  await updateValue((settings) => ({ ...settings, syncToken }));
  await pushChanges(run);
  await updateValue((settings) => ({ ...settings, lastSyncAt: clock.getNow() }));
}
