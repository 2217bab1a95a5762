import type { Seed } from '@dev/sample-data/seed';
import { CONFLICT_SEEDS, seedUnsyncedEvent } from '@dev/sample-data/sync';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

const PENDING_SEEDS = [seedUnsyncedEvent('Dentist'), seedUnsyncedEvent('Pongal lunch')];

async function scrollToSection({ page, t }: PreviewApp): Promise<void> {
  await page.getByRole('heading', { name: t('sync.title') }).evaluate((heading) => {
    heading.parentElement?.parentElement?.scrollBy(0, heading.getBoundingClientRect().top - 110);
  });
}

async function signIn({ openFromMore, pressControl, getControl, t }: PreviewApp): Promise<void> {
  await openFromMore('settings');
  await pressControl(t('sync.signIn.action'));
  await getControl(t('sync.signOut.action')).waitFor();
}

/** Captures the Settings section after a sign-in. `setUpGoogle` runs in the page before it. */
function captureSignedIn(name: string, seeds: Seed[], setUpGoogle = (): unknown => null): void {
  captureScreen(name, { seeds }, async (app) => {
    await app.page.evaluate(setUpGoogle);
    await signIn(app);
    await scrollToSection(app);
  });
}

async function openConflict(app: PreviewApp): Promise<void> {
  await signIn(app);
  await app.page.getByText(app.t('sync.conflict.hint'), { exact: true }).click();
}

async function openSection(app: PreviewApp): Promise<void> {
  await app.openFromMore('settings');
  await scrollToSection(app);
}

captureScreen('sync-not-set-up', { isSyncConfigured: false }, openSection);
captureScreen('sync-signed-out', { isMainScreen: true }, openSection);

captureSignedIn('sync-signed-in', []);

captureSignedIn('sync-progress', PENDING_SEEDS, () =>
  window.standIns.google.setInterceptor(({ operation }, respond) =>
    operation === 'insert' ? new Promise<Response>(() => {}) : respond(),
  ),
);

captureSignedIn('sync-offline', PENDING_SEEDS, () => window.standIns.connectivity.setOnline(false));

captureScreen('sync-storage-failed', {}, async (app) => {
  await signIn(app);
  await app.page.evaluate(() => window.standIns.storage.setFailure('write'));
  await app.pressControl(app.t('sync.syncNow'));
  await scrollToSection(app);
});

captureSignedIn('sync-network-failed', PENDING_SEEDS, () => {
  window.standIns.google.auth.getAccessToken = () => Promise.reject(new Error('token request failed'));
});

captureSignedIn('sync-rate-limited', PENDING_SEEDS, () =>
  window.standIns.google.setInterceptor(() => Response.json({ error: {} }, { status: 429 })),
);

captureSignedIn('sync-unavailable', PENDING_SEEDS, () =>
  window.standIns.google.setInterceptor(() => Response.json({ error: {} }, { status: 500 })),
);

captureSignedIn('sync-sign-in-again', PENDING_SEEDS, () =>
  window.standIns.google.setInterceptor(() => Response.json({ error: {} }, { status: 401 })),
);

captureSignedIn('sync-unsynced-events', [
  CONFLICT_SEEDS.editedOnBothSides,
  seedUnsyncedEvent('Board meeting', { isRejected: true }),
  seedUnsyncedEvent('Pongal lunch', { accountEmail: 'arjun@example.com' }),
]);

captureScreen('sync-sign-out', {}, async (app) => {
  await signIn(app);
  await app.pressControl(app.t('sync.signOut.action'));
});

captureScreen('sync-calendar-banner', { seeds: [CONFLICT_SEEDS.editedOnBothSides] }, async (app) => {
  await signIn(app);
  await app.openTab('calendar');
});

captureScreen(
  'sync-conflict',
  { isMainScreen: true, seeds: [CONFLICT_SEEDS.editedOnBothSides], height: 1000 },
  openConflict,
);

captureScreen('sync-conflict-deleted-in-google', { seeds: [CONFLICT_SEEDS.deletedInGoogle] }, openConflict);
captureScreen('sync-conflict-deleted-on-phone', { seeds: [CONFLICT_SEEDS.deletedOnPhone] }, openConflict);
captureScreen('sync-conflict-sync-turned-off', { seeds: [CONFLICT_SEEDS.syncTurnedOff] }, openConflict);

captureScreen('sync-conflict-ended', { seeds: [CONFLICT_SEEDS.deletedOnPhone] }, async (app) => {
  await openConflict(app);
  await app.page.evaluate(() => {
    const { google, connectivity } = window.standIns;
    google.setInterceptor(() => Response.json({ items: [{ id: 'dentist', status: 'cancelled' }] }));
    connectivity.setOnline(false);
    connectivity.setOnline(true);
  });
  await app.page.getByText(app.t('sync.conflict.resolved')).waitFor();
});
