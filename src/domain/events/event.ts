import type { Instant, IsoDate } from '@/domain/time';

/** The reminder offsets that the user can choose. 0 is a reminder at the start. */
export const REMINDER_MINUTES = [0, 10, 30, 60, 1440] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number];

/** `deletePending` concerns Google's copy: the event itself stays when only its sync was turned off. */
export const SYNC_STATES = ['local', 'pending', 'synced', 'conflict', 'deletePending'] as const;
type SyncState = (typeof SYNC_STATES)[number];

/** Dates without a zone, so the event keeps them when the user travels. `end` is the last day, included. */
export type AllDaySchedule = { allDay: true; start: IsoDate; end: IsoDate };

/** The half-open interval [start, end). It may be empty. */
export type TimedSchedule = { allDay: false; start: Instant; end: Instant };

export type EventSchedule = AllDaySchedule | TimedSchedule;

/** The fields that are shared with Google. An imported `title` can be empty, or longer than the editor allows. */
export type EventContent = EventSchedule & { title: string; notes: string | null };

/** The fields that the user edits. */
export type EventFields = EventContent & { reminderMinutes: ReminderMinutes | null; syncEnabled: boolean };

/** One version of Google's copy of an event. */
export type RemoteVersion = { etag: string; content: EventContent };

/** The relation between an event and its copy in Google Calendar. */
export type SyncLink = {
  syncState: SyncState;
  /** The Google account that holds the copy. Changes are uploaded only while that account is signed in. */
  accountEmail: string | null;
  /** Chosen before the first insert, so that a repeated insert cannot create a duplicate. */
  remoteId: string | null;
  /** The version of the copy that the local content is based on. `null` until Google confirms the insert. */
  remoteEtag: string | null;
  /** The content of the copy at `remoteEtag`. A patch contains only the fields that differ from it. */
  remoteContent: EventContent | null;
  /** The content of an upload that has no response yet. It identifies the app's own write after a lost response. */
  sentContent: EventContent | null;
  /** Google's side of a conflict. `null` in the `conflict` state means that the copy was deleted. */
  conflictingVersion: RemoteVersion | null;
  /** Whether Google permanently rejected the last upload. */
  isRejected: boolean;
  /** Whether the event was created in Google, which then owns its reminders. */
  isImported: boolean;
};

export type CalendarEvent = EventFields &
  SyncLink & {
    id: string;
    updatedAt: Instant;
    /** Marks a tombstone: an event that the user deleted, which is hidden but stored while Google has a copy. */
    isDeleted: boolean;
  };

/** The clock reading and the UUID source of a state transition. */
export type TransitionContext = { now: Instant; createId: () => string };
