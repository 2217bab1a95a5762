import { applyDelete, applyEdit, buildNewEvent } from '@/domain/events';
import { ACCOUNT_EMAIL, buildContent, buildEvent, buildEventFields, buildSyncedEvent } from '@tests/support/events';

const CONTEXT = { now: 1000, createId: () => '0a1b-2c3d', accountEmail: ACCOUNT_EMAIL };
const UNSENT_EVENT = buildSyncedEvent({ syncState: 'pending', remoteEtag: null, remoteContent: null });

function editEvent(event, overrides, options = {}) {
  const fields = buildEventFields({ syncEnabled: event.syncEnabled, ...overrides });
  return applyEdit(event, { original: event, fields }, { ...CONTEXT, ...options });
}

describe('buildNewEvent', () => {
  test('makes an event without sync local', () => {
    expect(buildNewEvent(buildEventFields(), CONTEXT)).toMatchObject({ syncState: 'local', remoteId: null });
  });

  test('gives an event with sync its account and a remoteId without hyphens', () => {
    const event = buildNewEvent(buildEventFields({ syncEnabled: true }), CONTEXT);
    expect(event).toMatchObject({ syncState: 'pending', accountEmail: ACCOUNT_EMAIL, remoteId: '0a1b2c3d' });
  });

  test('rejects sync without an account', () => {
    const context = { ...CONTEXT, accountEmail: null };
    expect(() => buildNewEvent(buildEventFields({ syncEnabled: true }), context)).toThrow('accountEmail');
  });
});

describe('applyEdit', () => {
  test.each([
    ['local', 'local'],
    ['synced', 'pending'],
    ['pending', 'pending'],
    ['conflict', 'conflict'],
  ])('a new title leaves a %s event %s', (syncState, expectedState) => {
    const edited = editEvent(buildSyncedEvent({ syncState }), { title: 'Doctor' });
    expect(edited).toMatchObject({ title: 'Doctor', syncState: expectedState, updatedAt: CONTEXT.now });
  });

  test('a new reminder needs no upload', () => {
    const edited = editEvent(buildSyncedEvent(), { reminderMinutes: 30 });
    expect(edited).toMatchObject({ reminderMinutes: 30, syncState: 'synced' });
  });

  test('an edit under another account stays with the original account', () => {
    const edited = editEvent(buildSyncedEvent(), { title: 'Doctor' }, { accountEmail: 'other@example.com' });
    expect(edited).toMatchObject({ syncState: 'pending', accountEmail: ACCOUNT_EMAIL });
  });
});

describe('applyEdit after a sync changed the event in the open editor', () => {
  const original = buildSyncedEvent();
  const remoteContent = buildContent({ notes: 'Bring X-rays' });
  const current = buildSyncedEvent({ ...remoteContent, remoteContent, remoteEtag: '"2"' });

  function saveOver(storedEvent, overrides) {
    return applyEdit(storedEvent, { original, fields: buildEventFields({ syncEnabled: true, ...overrides }) }, CONTEXT);
  }

  test('keeps the remote change when only the reminder was edited', () => {
    expect(saveOver(current, { reminderMinutes: 10 })).toMatchObject({ notes: 'Bring X-rays', syncState: 'synced' });
  });

  test('keeps both versions when the content was edited', () => {
    expect(saveOver(current, { title: 'Doctor' })).toMatchObject({
      title: 'Doctor',
      syncState: 'conflict',
      conflictingVersion: { etag: '"2"', content: remoteContent },
    });
  });

  test('stays based on the opened version, so that a later upload cannot overwrite the remote change', () => {
    const edited = saveOver(current, { title: 'Doctor', syncEnabled: false });
    expect(edited).toMatchObject({ remoteEtag: original.remoteEtag, remoteContent: original.remoteContent });
  });

  test('creates the event again when it was removed', () => {
    expect(saveOver(null, { title: 'Doctor' })).toMatchObject({ title: 'Doctor', syncState: 'pending' });
  });
});

describe('turning sync off', () => {
  test('keeps the link when the copy stays in Google', () => {
    const edited = editEvent(buildSyncedEvent(), { syncEnabled: false });
    expect(edited).toMatchObject({ syncState: 'local', remoteId: 'remote1' });
  });

  test('keeps the event while the removal of its copy is pending', () => {
    const edited = editEvent(buildSyncedEvent(), { syncEnabled: false }, { removeFromGoogle: true });
    expect(edited).toMatchObject({ id: 'event-1', syncState: 'deletePending', remoteId: 'remote1', isDeleted: false });
  });

  test('drops the link of an event that was never sent', () => {
    const edited = editEvent(UNSENT_EVENT, { syncEnabled: false }, { removeFromGoogle: true });
    expect(edited).toMatchObject({ syncState: 'local', remoteId: null });
  });
});

describe('turning sync on again', () => {
  const event = buildSyncedEvent({ syncEnabled: false, syncState: 'local' });

  test('resumes the link in the same account', () => {
    expect(editEvent(event, { syncEnabled: true })).toMatchObject({ syncState: 'pending', remoteId: 'remote1' });
  });

  test('creates a link in another account', () => {
    const edited = editEvent(event, { syncEnabled: true }, { accountEmail: 'other@example.com' });
    expect(edited).toMatchObject({ accountEmail: 'other@example.com', remoteId: '0a1b2c3d', remoteEtag: null });
  });
});

describe('applyDelete', () => {
  test.each([
    ['a local event', buildEvent()],
    ['an event that was never sent', UNSENT_EVENT],
    ['an event in conflict with a remote delete', buildSyncedEvent({ syncState: 'conflict' })],
  ])('removes %s', (_description, event) => {
    expect(applyDelete(event, event, 0)).toEqual({ removedIds: [event.id] });
  });

  test.each([
    ['a synced event', 'deletePending', buildSyncedEvent()],
    ['an insert without a response', 'deletePending', { ...UNSENT_EVENT, sentContent: buildContent() }],
    ['an event whose copy was left in Google', 'local', buildSyncedEvent({ syncEnabled: false, syncState: 'local' })],
  ])('turns %s into a %s tombstone', (_description, expectedState, event) => {
    expect(applyDelete(event, event, 0)).toMatchObject({
      savedEvents: [{ syncState: expectedState, isDeleted: true }],
    });
  });

  test('gives a conflict when a sync changed the event in the open editor', () => {
    const content = buildContent({ notes: 'Bring X-rays' });
    const current = buildSyncedEvent({ ...content, remoteContent: content, remoteEtag: '"2"' });
    expect(applyDelete(current, buildSyncedEvent(), 0).savedEvents).toMatchObject([
      { syncState: 'conflict', isDeleted: true, conflictingVersion: { etag: '"2"', content } },
    ]);
  });
});
