import { z } from 'zod';

import { optionalTextSchema } from '@/feeds/upstream';
import type { Station } from '@/trains/schemas';

function toStations(namesByCode: Record<string, string | null>): Station[] {
  return Object.entries(namesByCode).flatMap(([code, name]) => (name === null ? [] : [{ code, name }]));
}

/** The `data` of `GET /lookup/stations`. An empty directory is a provider fault, and must not be cached. */
export const stationDirectoryDataSchema = z
  .record(z.string(), optionalTextSchema)
  .transform(toStations)
  .refine((stations) => stations.length > 0);
