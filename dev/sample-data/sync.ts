import type { EventContent, RemoteVersion, SyncLink } from '@/domain/events';
import { TEST_ACCOUNT_EMAIL } from '@dev/google';

import type { Seed } from './seed';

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

type SeededState = Partial<SyncLink & { syncEnabled: boolean; isDeleted: boolean }>;

/** Stores an event that was never uploaded to the test account, with `state` applied on top. */
export function seedUnsyncedEvent(title: string, state: SeededState = {}): Seed {
  return async ({ events }) => {
    const fields = { ...BASE_CONTENT, title, reminderMinutes: null, syncEnabled: true };
    const event = await events.getState().createEvent(fields, { accountEmail: TEST_ACCOUNT_EMAIL });
    await events.getState().runTransaction(() => ({ savedEvents: [{ ...event, ...state }] }));
  };
}

export const CONFLICT_SEEDS = {
  editedOnBothSides: seedUnsyncedEvent('Dentist with Amma', {
    syncState: 'conflict',
    conflictingVersion: GOOGLE_VERSION,
  }),
  deletedInGoogle: seedUnsyncedEvent('Dentist with Amma', { syncState: 'conflict', remoteContent: BASE_CONTENT }),
  deletedOnPhone: seedUnsyncedEvent('Dentist', {
    syncState: 'conflict',
    conflictingVersion: GOOGLE_VERSION,
    remoteId: 'dentist',
    isDeleted: true,
  }),
  syncTurnedOff: seedUnsyncedEvent('Dentist', {
    syncState: 'conflict',
    conflictingVersion: GOOGLE_VERSION,
    syncEnabled: false,
  }),
};
