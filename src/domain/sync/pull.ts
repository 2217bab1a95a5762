import { getDateSpan } from '@/domain/events';
import { DAY_MS, toLocalDate } from '@/domain/time';

import { hasLocalData } from './account-events';
import { isRemoteError, type ListQuery, type RemoteEvent } from './remote-calendar';
import { mergeRemoteEvents, type SyncRun } from './sync-run';

const IMPORT_WINDOW_MS = 366 * DAY_MS;

type Listing = { syncToken: string | null; remoteIds: Set<string> };

async function mergePages(run: SyncRun, query: ListQuery): Promise<Listing> {
  const remoteIds = new Set<string>();
  let pageToken: string | null = null;
  while (true) {
    run.reportProgress({ phase: 'pull', eventCount: remoteIds.size });
    const page = await run.calendar.listEvents(query, pageToken);
    await mergeRemoteEvents(run, page.events);
    page.events.forEach(({ id }) => remoteIds.add(id));
    if (page.nextPageToken === null) return { syncToken: page.nextSyncToken, remoteIds };
    pageToken = page.nextPageToken;
  }
}

/** A full listing has no deletion records, so a copy that it should contain and does not has been deleted. */
async function pullAllEvents(run: SyncRun): Promise<Listing> {
  const timeMin = run.startedAt - IMPORT_WINDOW_MS;
  const listing = await mergePages(run, { timeMin });

  // Google compares all-day dates in the calendar's zone, so events that end within a day of timeMin are skipped.
  const boundaryDate = toLocalDate(timeMin + DAY_MS, 'UTC');
  const missingEvents: RemoteEvent[] = [];
  for (const event of run.getEvents().listLinkedEvents(run.accountEmail)) {
    const { remoteId, remoteContent } = event;
    if (remoteId === null || listing.remoteIds.has(remoteId)) continue;
    if (remoteContent === null || getDateSpan(remoteContent, 'UTC').lastDate <= boundaryDate) continue;
    // Data from the phone is removed only when Google confirms the deletion.
    missingEvents.push(hasLocalData(event) ? await run.calendar.getEvent(remoteId) : { id: remoteId, version: null });
  }
  await mergeRemoteEvents(run, missingEvents);
  return listing;
}

/**
 * Merges Google's changes since `syncToken`, and resolves to the next token once every page is stored. Merging is
 * idempotent, so a pull that fails can be repeated with the same token.
 */
export async function pullChanges(run: SyncRun, syncToken: string | null): Promise<string | null> {
  try {
    if (syncToken !== null) return (await mergePages(run, { syncToken })).syncToken;
  } catch (error) {
    if (!isRemoteError(error, 'syncTokenExpired')) throw error;
  }
  return (await pullAllEvents(run)).syncToken;
}
