import { decideMerge, decideUploadMerge } from '@/domain/sync';
import { buildContent, buildSyncedEvent } from '@tests/support/events';

const LOCAL_EVENTS = {
  synced: buildSyncedEvent(),
  'sync off': buildSyncedEvent({ syncEnabled: false, syncState: 'local' }),
  pending: buildSyncedEvent({ syncState: 'pending', title: 'Phone', sentContent: buildContent({ title: 'Sent' }) }),
  'as sent': buildSyncedEvent({ syncState: 'pending', title: 'Sent', sentContent: buildContent({ title: 'Sent' }) }),
  deleted: buildSyncedEvent({ syncState: 'deletePending', isDeleted: true }),
  'in conflict': buildSyncedEvent({ syncState: 'conflict', title: 'Phone' }),
};

const REMOTE_VERSIONS = {
  unchanged: { etag: '"1"', content: buildContent() },
  'new etag only': { etag: '"2"', content: buildContent() },
  edited: { etag: '"2"', content: buildContent({ title: 'Google' }) },
  'equal to local': { etag: '"2"', content: buildContent({ title: 'Phone' }) },
  'as sent': { etag: '"2"', content: buildContent({ title: 'Sent' }) },
  deleted: null,
};

test.each([
  ['synced', 'unchanged', 'ignore'],
  ['synced', 'edited', 'acceptRemote'],
  ['synced', 'deleted', 'acceptRemote'],
  ['sync off', 'edited', 'ignore'],
  ['sync off', 'deleted', 'keepLocal'],
  ['pending', 'unchanged', 'ignore'],
  ['pending', 'new etag only', 'keepLocal'],
  ['pending', 'as sent', 'keepLocal'],
  ['pending', 'equal to local', 'acceptRemote'],
  ['pending', 'edited', 'conflict'],
  ['pending', 'deleted', 'conflict'],
  ['deleted', 'new etag only', 'keepLocal'],
  ['deleted', 'edited', 'conflict'],
  ['deleted', 'deleted', 'acceptRemote'],
  ['in conflict', 'edited', 'conflict'],
  ['in conflict', 'equal to local', 'acceptRemote'],
])('decideMerge: local %s and remote %s gives %s', (local, remote, expectedDecision) => {
  expect(decideMerge(LOCAL_EVENTS[local], REMOTE_VERSIONS[remote])).toBe(expectedDecision);
});

test.each([
  ['as sent', 'as sent', 'acceptRemote'],
  ['as sent', 'deleted', 'conflict'],
  ['pending', 'as sent', 'keepLocal'],
  ['deleted', 'as sent', 'keepLocal'],
  ['sync off', 'as sent', 'keepLocal'],
])('decideUploadMerge: local %s and response %s gives %s', (local, remote, expectedDecision) => {
  expect(decideUploadMerge(LOCAL_EVENTS[local], REMOTE_VERSIONS[remote])).toBe(expectedDecision);
});
