// Fields that several of the provider's responses share.
import { z } from 'zod';

import { createOptionalSchema, optionalTextSchema, textSchema } from '@/feeds/upstream';
import type { Station } from '@/trains/schemas';

/** The provider's weekday names, by weekday index. */
export const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The provider numbers the day of departure from the origin 1. */
export const dayOffsetSchema = z
  .int()
  .positive()
  .transform((dayNumber) => dayNumber - 1);

export const runningDaysSchema = createOptionalSchema(z.array(z.string())).transform((names) =>
  WEEKDAY_NAMES.flatMap((name, weekday) => (names?.includes(name) ? [weekday] : [])),
);

export function buildStation(code: string, name: string | null): Station {
  return { code, name: name ?? code };
}

export const providerStationSchema = z
  .object({ code: textSchema, name: optionalTextSchema })
  .transform(({ code, name }) => buildStation(code, name));
