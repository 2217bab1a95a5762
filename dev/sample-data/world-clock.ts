import type { NamedLocation } from '@/domain/places';

import { buildLocality, EDISON } from './places';
import type { Seed } from './seed';

export const DUBAI = buildLocality('Dubai', 25.08, 55.31, 'Asia/Dubai');
export const LONDON = buildLocality('London', 51.51, -0.13, 'Europe/London');
const SINGAPORE = buildLocality('Singapore', 1.29, 103.85, 'Asia/Singapore');
const SYDNEY = buildLocality('Sydney', -33.87, 151.21, 'Australia/Sydney');

export function seedClockCities(locations: readonly NamedLocation[]): Seed {
  return ({ clockCities }) =>
    clockCities.getState().saveRecords(locations.map((location, index) => ({ ...location, order: index + 1 })));
}

export const seedSampleClockCities = seedClockCities([DUBAI, LONDON, EDISON, SINGAPORE, SYDNEY]);
