import { birthInputSchema, createTimedBirth, createUntimedBirth, EMPTY_BIRTH_INPUT } from '@/domain/birth-star';
import { toInstant } from '@/domain/time';
import { APIA, CHENNAI, TROMSO } from '@tests/fixtures/locations';

export const BIRTH_PLACES = {
  chennai: { ...CHENNAI, id: 'chennai', name: 'Chennai', localNames: { ta: 'சென்னை' } },
  newYork: { id: 'new-york', name: 'New York', localNames: {}, lat: 40.71, lon: -74.01, timeZone: 'America/New_York' },
  apia: { ...APIA, id: 'apia', name: 'Apia', localNames: {} },
  tromso: { ...TROMSO, id: 'tromso', name: 'Tromsø', localNames: {} },
};

export function parseBirthInput(input) {
  return birthInputSchema.safeParse({ ...EMPTY_BIRTH_INPUT, place: BIRTH_PLACES.chennai, ...input });
}

/** The default is Rohini, pada 2, Vrishabha, with the Sun in Karka. */
export function buildTimedBirth(localDateTime = '1990-08-15T05:30', place = BIRTH_PLACES.chennai) {
  return createTimedBirth(toInstant(localDateTime, place.timeZone), place);
}

export function buildUntimedBirth(birthDate, nakshatraIndex, moonSignIndex = null) {
  return createUntimedBirth({ birthDate, nakshatraIndex, moonSignIndex, place: BIRTH_PLACES.chennai });
}

export function buildProfile(label, birth = buildTimedBirth()) {
  return { ...birth, id: `profile-${label}`, label };
}
