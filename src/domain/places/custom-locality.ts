import { z } from 'zod';

import type { CityTable } from './city-table';
import { type Axis, buildLocationId, parseCoordinate } from './coordinates';
import { findNearestCity } from './nearest-city';
import { type Locality, localitySchema } from './place';

export const MAX_LOCALITY_NAME_LENGTH = 60;

function createCoordinateSchema(axis: Axis): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseCoordinate(text, axis))
    .pipe(z.number());
}

const coordinatesInputSchema = z.object({ lat: createCoordinateSchema('lat'), lon: createCoordinateSchema('lon') });

/** Turns the typed fields of a town that the city table lacks into a locality. */
export const customLocalitySchema = coordinatesInputSchema
  .extend({ name: z.string().trim().min(1).max(MAX_LOCALITY_NAME_LENGTH), timeZone: localitySchema.shape.timeZone })
  .transform((fields): Locality => ({ ...fields, id: buildLocationId(fields), localNames: {}, area: null }));

/** Returns the zone of the city nearest to typed coordinates, or `null` while they are invalid. */
export function suggestTimeZone(table: CityTable, input: Record<Axis, string>): string | null {
  const { data: coordinates } = coordinatesInputSchema.safeParse(input);
  return coordinates ? findNearestCity(table, coordinates).city.timeZone : null;
}
