import { z } from 'zod';

import { type NamedLocation, namedLocationSchema } from '@/domain/places';

export const clockCitySchema = namedLocationSchema.extend({ order: z.int() });

export type ClockCity = z.infer<typeof clockCitySchema>;

export function sortClockCities(cities: readonly ClockCity[]): ClockCity[] {
  return [...cities].sort((first, second) => first.order - second.order);
}

/** Returns `location` as a city that sorts after all of `cities`. */
export function createClockCity(location: NamedLocation, cities: readonly ClockCity[]): ClockCity {
  return clockCitySchema.parse({ ...location, order: Math.max(0, ...cities.map((city) => city.order)) + 1 });
}

/** Returns `sortedCities` with the city at `index` moved by `step` positions, and every `order` renumbered. */
export function moveClockCity(sortedCities: readonly ClockCity[], index: number, step: -1 | 1): ClockCity[] {
  const cities = [...sortedCities];
  const movedCities = cities.splice(index, 1);
  cities.splice(Math.max(0, index + step), 0, ...movedCities);
  return cities.map((city, cityIndex) => ({ ...city, order: cityIndex + 1 }));
}
