import type { Coordinates, LocationFailure } from '@/domain/places';

export type LocationResult = { status: 'granted'; coordinates: Coordinates } | { status: LocationFailure };

export type LocationService = {
  /** Requests the permission where needed, then one position fix. */
  requestPosition: () => Promise<LocationResult>;
  /** Reads one position fix and shows no dialog. A missing permission is `denied`, even when it is blocked. */
  getPosition: () => Promise<LocationResult>;
};
