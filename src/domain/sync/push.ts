import { type CalendarEvent, getContent, isSameContent } from '@/domain/events';

import { isUploadable, summarizeUnsyncedEvents } from './account-events';
import { decideUploadMerge } from './merge-decision';
import { isRemoteError, type RemoteCalendar, RemoteCalendarError, type RemoteEvent } from './remote-calendar';
import { mergeRemoteEvents, type SyncRun } from './sync-run';

/** An event that still changes after this many uploads stays pending until the next run. */
const MAX_UPLOAD_ATTEMPTS = 3;

/** Stores `sentContent` before the request leaves. Resolves to the event to send, or `null` when there is none. */
async function beginUpload(run: SyncRun, remoteId: string): Promise<CalendarEvent | null> {
  const { savedEvents } = await run.runTransaction((events) => {
    const event = events.findByRemoteId(run.accountEmail, remoteId);
    if (event === null || !isUploadable(event)) return { savedEvents: [] };
    return {
      savedEvents: [event.syncState === 'deletePending' ? event : { ...event, sentContent: getContent(event) }],
    };
  });
  return savedEvents[0] ?? null;
}

function sendChange(calendar: RemoteCalendar, remoteId: string, event: CalendarEvent): Promise<RemoteEvent> {
  const { remoteEtag: etag, remoteContent: content } = event;
  const isDelete = event.syncState === 'deletePending';
  if (etag !== null && content !== null) {
    return isDelete ? calendar.deleteEvent(remoteId, etag) : calendar.patchEvent(remoteId, { etag, content }, event);
  }
  // A delete needs an etag. After an insert without a response, the copy has to be read first, as after a 412.
  if (isDelete) return Promise.reject(new RemoteCalendarError('versionMismatch'));
  return calendar.insertEvent(remoteId, event);
}

/** A rejected delete is undone on the phone too, because Google keeps its copy. */
async function markRejected(run: SyncRun, remoteId: string, sentEvent: CalendarEvent): Promise<void> {
  await run.runTransaction((events) => {
    const event = events.findByRemoteId(run.accountEmail, remoteId);
    if (event === null || event.syncState !== sentEvent.syncState || !isSameContent(event, sentEvent)) return {};
    const restoredEvent = { ...event, syncEnabled: true, isDeleted: false };
    return { savedEvents: [{ ...restoredEvent, syncState: 'pending' as const, isRejected: true, sentContent: null }] };
  });
}

async function uploadEvent(run: SyncRun, remoteId: string): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_UPLOAD_ATTEMPTS; attemptIndex++) {
    const event = await beginUpload(run, remoteId);
    if (event === null) return;
    try {
      await mergeRemoteEvents(run, [await sendChange(run.calendar, remoteId, event)], decideUploadMerge);
    } catch (error) {
      if (isRemoteError(error, 'versionMismatch')) {
        await mergeRemoteEvents(run, [await run.calendar.getEvent(remoteId)]);
      } else if (isRemoteError(error, 'rejected')) {
        await markRejected(run, remoteId, event);
      } else {
        throw error;
      }
    }
  }
}

/** Uploads the account's pending changes. A failure that concerns one event does not stop the others. */
export async function pushChanges(run: SyncRun): Promise<void> {
  const { pendingEvents } = summarizeUnsyncedEvents(run.getEvents(), run.accountEmail);
  const remoteIds = pendingEvents.flatMap((event) => event.remoteId ?? []);

  for (const [completedCount, remoteId] of remoteIds.entries()) {
    run.reportProgress({ phase: 'push', completedCount, totalCount: remoteIds.length });
    await uploadEvent(run, remoteId);
  }
}
