import type { StoreApi } from 'zustand';

import type { EventResource } from './event-resource';

/** `sequence` is the position of the event's last change. Page and sync tokens refer to it. */
export type EventRecord = { sequence: number; resource: EventResource };

/** Plain JSON, so that the preview can keep it across reloads. */
export type FakeGoogleState = {
  lastSequence: number;
  /** A sync token from an earlier generation is answered with 410. */
  syncTokenGeneration: number;
  /** An access token from an earlier generation is answered with 401. */
  accessTokenGeneration: number;
  /** The account whose refresh token is valid. */
  authorizedEmail: string | null;
  /** The records of each account's primary calendar, in order of `sequence`. */
  recordsByAccount: Record<string, EventRecord[]>;
};

export type FakeGoogleStore = StoreApi<FakeGoogleState>;

export const EMPTY_GOOGLE_STATE: FakeGoogleState = {
  lastSequence: 0,
  syncTokenGeneration: 0,
  accessTokenGeneration: 0,
  authorizedEmail: null,
  recordsByAccount: {},
};
