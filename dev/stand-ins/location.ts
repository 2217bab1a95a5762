import type { Coordinates } from '@/domain/places';
import type { LocationResult, LocationService } from '@/platform';

export type LocationValues = { status: LocationResult['status']; coordinates: Coordinates };

export type FakeLocation = LocationService & {
  /** Mutable. The app reads a change at its next request or on return to the foreground. */
  values: LocationValues;
};

const CHENNAI_COORDINATES = { lat: 13.0827, lon: 80.2707 };

export function createFakeLocation(overrides: Partial<LocationValues> = {}): FakeLocation {
  const values: LocationValues = { status: 'granted', coordinates: CHENNAI_COORDINATES, ...overrides };

  function buildResult(status: LocationResult['status']): Promise<LocationResult> {
    return Promise.resolve(status === 'granted' ? { status, coordinates: values.coordinates } : { status });
  }

  return {
    values,
    requestPosition: () => buildResult(values.status),
    getPosition: () => buildResult(values.status === 'blocked' ? 'denied' : values.status),
  };
}
