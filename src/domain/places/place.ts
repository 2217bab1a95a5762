import { z } from 'zod';

import { isTimeZone } from '@/domain/time';

const geoLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: z.string().refine(isTimeZone),
});

/** What an almanac computation needs of a place: degrees north, degrees east and the IANA zone. */
export type GeoLocation = z.infer<typeof geoLocationSchema>;

export const namedLocationSchema = geoLocationSchema.extend({
  id: z.string().min(1),
  name: z.string().min(1),
  /** The name in other languages, keyed by language code, where it is known. */
  localNames: z.record(z.string(), z.string()),
});

/** A location that the user picked. Birth star profiles store their own copy. */
export type NamedLocation = z.infer<typeof namedLocationSchema>;

const areaSchema = z.object({
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string().length(2),
  state: z.string().nullable(),
  /** Known for India only. */
  district: z.string().nullable(),
});

export type Area = z.infer<typeof areaSchema>;

export const localitySchema = namedLocationSchema.extend({ area: areaSchema.nullable() });

/** A location with its administrative area, which is `null` for one entered by coordinates. */
export type Locality = z.infer<typeof localitySchema>;

export const placeSchema = localitySchema.extend({ isDefault: z.boolean() });

/** A saved location. */
export type Place = z.infer<typeof placeSchema>;
