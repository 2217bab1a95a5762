import { z } from 'zod';

import { type Locality, localitySchema, type Place, placeSchema } from './place';

/** `denied` can be requested again, `blocked` needs the system settings, and `unavailable` means location is off. */
const LOCATION_FAILURES = ['denied', 'blocked', 'timeout', 'unavailable'] as const;
export type LocationFailure = (typeof LOCATION_FAILURES)[number];

/** The result of a position request: the named fix, or why there is none. */
export type LocationOutcome = Locality | LocationFailure;

export const placeSelectionSchema = z.object({
  /** At most one is the default. Without a default, the almanac follows the device's location. */
  savedPlaces: z.array(placeSchema),
  lastFix: localitySchema.nullable(),
  /** Why the latest position request failed; `null` after a success and before the first request. */
  locationFailure: z.enum(LOCATION_FAILURES).nullable(),
});

export type PlaceSelection = z.infer<typeof placeSelectionSchema>;

export const EMPTY_PLACE_SELECTION: PlaceSelection = { savedPlaces: [], lastFix: null, locationFailure: null };

export function getDefaultPlace({ savedPlaces }: PlaceSelection): Place | null {
  return savedPlaces.find(({ isDefault }) => isDefault) ?? null;
}

/** Returns the place that the almanac is computed for, or `null` when the user has to choose one. */
export function getActivePlace(selection: PlaceSelection): Locality | null {
  return getDefaultPlace(selection) ?? selection.lastFix;
}

/** Returns whether there is no default place, and the device's location is in use or waits for a failure to end. */
export function isFollowingDevice(selection: PlaceSelection): boolean {
  return getDefaultPlace(selection) === null && (selection.lastFix !== null || selection.locationFailure !== null);
}

/** Returns whether the active place is a fix that the latest position request confirmed. */
export function isAtCurrentLocation(selection: PlaceSelection): boolean {
  return isFollowingDevice(selection) && selection.locationFailure === null;
}

function clearDefaultPlace(selection: PlaceSelection): PlaceSelection {
  return { ...selection, savedPlaces: selection.savedPlaces.map((place) => ({ ...place, isDefault: false })) };
}

/** Appends `place`, or replaces the saved place with its id. */
export function savePlace(selection: PlaceSelection, place: Place): PlaceSelection {
  const { savedPlaces } = place.isDefault ? clearDefaultPlace(selection) : selection;
  const placesById = new Map([...savedPlaces, place].map((savedPlace) => [savedPlace.id, savedPlace]));
  return { ...selection, savedPlaces: [...placesById.values()] };
}

/** Makes `locality` the default and forgets the last fix, so that an old position never becomes active again. */
export function setDefaultPlace(selection: PlaceSelection, locality: Locality): PlaceSelection {
  return { ...savePlace(selection, { ...locality, isDefault: true }), lastFix: null, locationFailure: null };
}

/** Removing the default place promotes no other one. */
export function removePlace(selection: PlaceSelection, placeId: string): PlaceSelection {
  return { ...selection, savedPlaces: selection.savedPlaces.filter(({ id }) => id !== placeId) };
}

/** A fix becomes the active place. A failure leaves the active place as it is. */
export function recordLocation(selection: PlaceSelection, outcome: LocationOutcome): PlaceSelection {
  if (typeof outcome === 'string') return { ...selection, locationFailure: outcome };
  return { ...clearDefaultPlace(selection), lastFix: outcome, locationFailure: null };
}

/** Records a position read that the user did not ask for. It never replaces a default place or chooses a first one. */
export function recordLocationRefresh(selection: PlaceSelection, outcome: LocationOutcome): PlaceSelection {
  // A read without a dialog cannot tell a blocked permission from a denied one.
  if (outcome === 'denied' && selection.locationFailure === 'blocked') return selection;
  return outcome === 'denied' || isFollowingDevice(selection) ? recordLocation(selection, outcome) : selection;
}
