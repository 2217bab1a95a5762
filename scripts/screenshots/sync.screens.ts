import type { EventContent, RemoteVersion, SyncLink } from '@/domain/events';
import { TEST_ACCOUNT_EMAIL } from '@dev/google';
import type { Seed } from '@dev/sample-data/seed';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

const BASE_CONTENT: EventContent = {
  title: 'Dentist',
  notes: 'Bring the old X-rays and the insurance card.',
  allDay: false,
  start: Date.parse('2027-01-15T10:00+05:30'),
  end: Date.parse('2027-01-15T10:45+05:30'),
};

const GOOGLE_VERSION: RemoteVersion = {
  etag: '"2"',
  content: {
    title: 'Dentist',
    notes: 'Bring the new X-rays and the insurance card.',
    allDay: false,
    start: Date.parse('2027-01-15T16:30+05:30'),
    end: Date.parse('2027-01-15T17:15+05:30'),
  },
};

function seedUnsyncedEvent(title: string, state: Partial<SyncLink & { isDeleted: boolean }> = {}): Seed {
  return async ({ events }) => {
    const fields = { ...BASE_CONTENT, title, reminderMinutes: null, syncEnabled: true };
    const event = await events.getState().createEvent(fields, { accountEmail: TEST_ACCOUNT_EMAIL });
    await events.getState().runTransaction(() => ({ savedEvents: [{ ...event, ...state }] }));
  };
}

const PENDING_SEEDS = [seedUnsyncedEvent('Dentist'), seedUnsyncedEvent('Pongal lunch')];
const CONFLICT = { syncState: 'conflict', conflictingVersion: GOOGLE_VERSION } as const;
const CONFLICT_SEED = seedUnsyncedEvent('Dentist with Amma', CONFLICT);

async function scrollToSection({ page, t }: PreviewApp): Promise<void> {
  await page.getByRole('heading', { name: t('sync.title') }).evaluate((heading) => {
    heading.parentElement?.parentElement?.scrollBy(0, heading.getBoundingClientRect().top - 120);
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

captureScreen('sync-signed-out', { isMainScreen: true }, async (app) => {
  await app.openFromMore('settings');
  await scrollToSection(app);
});

captureSignedIn('sync-signed-in', []);

captureSignedIn('sync-progress', PENDING_SEEDS, () =>
  window.standIns.google.setInterceptor(({ operation }, respond) =>
    operation === 'insert' ? new Promise<Response>(() => {}) : respond(),
  ),
);

captureSignedIn('sync-offline', PENDING_SEEDS, () => window.standIns.connectivity.setOnline(false));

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
  CONFLICT_SEED,
  seedUnsyncedEvent('Board meeting', { isRejected: true }),
  seedUnsyncedEvent('Pongal lunch', { accountEmail: 'arjun@example.com' }),
]);

captureScreen('sync-sign-out', {}, async (app) => {
  await signIn(app);
  await app.pressControl(app.t('sync.signOut.action'));
});

captureScreen('sync-calendar-banner', { seeds: [CONFLICT_SEED] }, async (app) => {
  await signIn(app);
  await app.openTab('calendar');
});

captureScreen('sync-conflict', { isMainScreen: true, seeds: [CONFLICT_SEED], height: 1000 }, openConflict);

captureScreen(
  'sync-conflict-deleted-in-google',
  { seeds: [seedUnsyncedEvent('Dentist with Amma', { syncState: 'conflict', remoteContent: BASE_CONTENT })] },
  openConflict,
);

captureScreen(
  'sync-conflict-deleted-on-phone',
  { seeds: [seedUnsyncedEvent('Dentist', { ...CONFLICT, isDeleted: true })] },
  openConflict,
);
