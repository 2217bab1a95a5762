import { z } from 'zod';

import { namedLocationSchema } from '@/domain/places';
import { isSupportedDate } from '@/domain/time';

export const MAX_LABEL_LENGTH = 60;

const signIndexSchema = z.int().min(1).max(12);

const commonBirthSchema = z.object({
  /** The date at the birth place. */
  birthDate: z.string().refine(isSupportedDate),
  place: namedLocationSchema,
  nakshatraIndex: z.int().min(1).max(27),
  /** The solar month of birth. There are two when the time is unknown and a sankranti falls in its range. */
  sunSignIndices: z.array(signIndexSchema).min(1).max(2),
});

const timedBirthSchema = commonBirthSchema.extend({
  birthTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  birthAt: z.iso.datetime(),
  pada: z.int().min(1).max(4),
  moonSignIndex: signIndexSchema,
});

const untimedBirthSchema = commonBirthSchema.extend({
  birthTime: z.null(),
  birthAt: z.null(),
  pada: z.null(),
  /** `null` when the Moon changed sign during the star and the user picked neither sign. */
  moonSignIndex: signIndexSchema.nullable(),
});

export type TimedBirth = z.infer<typeof timedBirthSchema>;

/** A birth whose time is unknown. The user picked `nakshatraIndex` from the stars of `birthDate`. */
export type UntimedBirth = z.infer<typeof untimedBirthSchema>;

/** The birth details with the indices that were computed from them, so that a list needs no ephemeris. */
export type Birth = TimedBirth | UntimedBirth;

export const profileLabelSchema = z.object({ label: z.string().trim().min(1).max(MAX_LABEL_LENGTH) });

const identityShape = { id: z.string().min(1), ...profileLabelSchema.shape };

export const birthStarProfileSchema = z.union([
  timedBirthSchema.extend(identityShape),
  untimedBirthSchema.extend(identityShape),
]);

export type BirthStarProfile = z.infer<typeof birthStarProfileSchema>;
