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
