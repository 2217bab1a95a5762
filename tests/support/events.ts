import { NO_SYNC_LINK } from '@/domain/events';

export const ACCOUNT_EMAIL = 'meera@example.com';

/** Returns the schedule between two ISO date-times with offsets. */
export function buildTimedSchedule(start, end) {
  return { allDay: false, start: Date.parse(start), end: Date.parse(end) };
}

export function buildContent(overrides = {}) {
  const schedule = buildTimedSchedule('2027-01-15T10:00+05:30', '2027-01-15T10:45+05:30');
  return { title: 'Dentist', notes: null, ...schedule, ...overrides };
}

export function buildEventFields(overrides = {}) {
  return { ...buildContent(), reminderMinutes: null, syncEnabled: false, ...overrides };
}

export function buildEvent(overrides = {}) {
  return { ...buildEventFields(), ...NO_SYNC_LINK, id: 'event-1', updatedAt: 0, isDeleted: false, ...overrides };
}

/** Returns an event whose Google copy has the default content at etag "1". */
export function buildSyncedEvent(overrides = {}) {
  return buildEvent({
    syncEnabled: true,
    syncState: 'synced',
    accountEmail: ACCOUNT_EMAIL,
    remoteId: 'remote1',
    remoteEtag: '"1"',
    remoteContent: buildContent(),
    ...overrides,
  });
}
