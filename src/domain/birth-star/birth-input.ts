import { z } from 'zod';

import { isSkippedDate } from '@/domain/almanac';
import { type NamedLocation, namedLocationSchema } from '@/domain/places';
import { type IsoDate, isSupportedDate, resolveLocalDateTime } from '@/domain/time';

import type { Birth } from './profile';
import { createTimedBirth } from './timed-birth';
import { createUntimedBirth, listStarCandidates } from './untimed-birth';

/** The field that each error belongs to. The key is the message of the zod issue. */
const ERROR_FIELDS = {
  dateRequired: 'birthDate',
  dateUnsupported: 'birthDate',
  dateSkipped: 'birthDate',
  timeRequired: 'birthTime',
  timeSkipped: 'birthTime',
  placeRequired: 'place',
  occurrenceRequired: 'occurrence',
  starRequired: 'nakshatraIndex',
} as const;

export type BirthInputError = keyof typeof ERROR_FIELDS;

const fieldsSchema = z.object({
  birthDate: z.string().nullable(),
  birthTime: z.iso.time({ precision: z.TimePrecision.Minute, error: 'timeRequired' }).nullable(),
  isTimeUnknown: z.boolean(),
  place: namedLocationSchema.nullable(),
  /** The instant that the user picked for a time that occurred twice. */
  occurrence: z.number().nullable(),
  /** The star and the moon sign that the user picked for an unknown time. */
  nakshatraIndex: z.number().nullable(),
  moonSignIndex: z.number().nullable(),
});

/** The values of the birth details form. A field is `null` until the user fills it. */
export type BirthInput = z.infer<typeof fieldsSchema>;

export const EMPTY_BIRTH_INPUT: BirthInput = {
  birthDate: null,
  birthTime: null,
  isTimeUnknown: false,
  place: null,
  occurrence: null,
  nakshatraIndex: null,
  moonSignIndex: null,
};

type Resolution = Birth | BirthInputError[];

function resolveKnownTime(birthDate: IsoDate, place: NamedLocation, input: BirthInput): Resolution {
  const instants = resolveLocalDateTime(`${birthDate}T${input.birthTime}`, place.timeZone);
  if (instants.length === 0) return ['timeSkipped'];
  const instant = instants.length === 1 ? instants[0] : instants.find((candidate) => candidate === input.occurrence);
  return instant === undefined ? ['occurrenceRequired'] : createTimedBirth(instant, place);
}

function resolveUnknownTime(birthDate: IsoDate, place: NamedLocation, input: BirthInput): Resolution {
  const star = listStarCandidates(birthDate, place.timeZone).find(({ index }) => index === input.nakshatraIndex);
  if (!star) return ['starRequired'];
  return createUntimedBirth({ birthDate, place, nakshatraIndex: star.index, moonSignIndex: input.moonSignIndex });
}

function resolveBirthInput(input: BirthInput): Resolution {
  const { birthDate, birthTime, isTimeUnknown, place } = input;
  const errors: BirthInputError[] = [];
  if (birthDate === null) errors.push('dateRequired');
  if (birthTime === null && !isTimeUnknown) errors.push('timeRequired');
  if (place === null) errors.push('placeRequired');
  if (birthDate === null || place === null || errors.length > 0) return errors;

  if (!isSupportedDate(birthDate)) return ['dateUnsupported'];
  if (isSkippedDate(birthDate, place.timeZone)) return ['dateSkipped'];
  return isTimeUnknown ? resolveUnknownTime(birthDate, place, input) : resolveKnownTime(birthDate, place, input);
}

/** Parses a `BirthInput` into a `Birth`. The message of each issue is a `BirthInputError`. */
export const birthInputSchema = fieldsSchema.transform((input, context): Birth => {
  const resolution = resolveBirthInput(input);
  if (!Array.isArray(resolution)) return resolution;
  for (const error of resolution) context.addIssue({ code: 'custom', path: [ERROR_FIELDS[error]], message: error });
  return z.NEVER;
});

export function isBirthInputError(message: string | undefined): message is BirthInputError {
  return message !== undefined && message in ERROR_FIELDS;
}

/** Returns the form values that parse back into `birth`. */
export function toBirthInput(birth: Birth): BirthInput {
  const { birthDate, birthTime, place, nakshatraIndex, moonSignIndex } = birth;
  return birth.birthAt === null
    ? { ...EMPTY_BIRTH_INPUT, birthDate, place, isTimeUnknown: true, nakshatraIndex, moonSignIndex }
    : { ...EMPTY_BIRTH_INPUT, birthDate, place, birthTime, occurrence: Date.parse(birth.birthAt) };
}
