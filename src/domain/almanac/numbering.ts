import { normalizeAngle } from './angles';
import { getElementIndex } from './elements';

/** The waxing (shukla) or waning (krishna) half of a lunar month. */
export type Paksha = 'shukla' | 'krishna';

export const PURNIMA_INDEX = 15;
export const AMAVASYA_INDEX = 30;

const MOVABLE_KARANA_COUNT = 7;
const LAST_MOVABLE_KARANA_INDEX = 57;
const KIMSTUGHNA_NUMBER = 11;

export function getPaksha(tithiIndex: number): Paksha {
  return tithiIndex <= PURNIMA_INDEX ? 'shukla' : 'krishna';
}

/** Returns the number that printed calendars show: 1-15 while waxing, 1-14 while waning, and 30 at new moon. */
export function getLunarDayNumber(tithiIndex: number): number {
  return tithiIndex <= PURNIMA_INDEX || tithiIndex === AMAVASYA_INDEX ? tithiIndex : tithiIndex - PURNIMA_INDEX;
}

/**
 * Maps `karanaIndex` (1-60) to one of the 11 karana names: 1-7 are Bava to Vishti, which repeat, and 8-11 are
 * Shakuni, Chatushpada, Naga and Kimstughna, which surround the new moon.
 */
export function getKaranaNumber(karanaIndex: number): number {
  if (karanaIndex === 1) return KIMSTUGHNA_NUMBER;
  if (karanaIndex > LAST_MOVABLE_KARANA_INDEX) return karanaIndex - LAST_MOVABLE_KARANA_INDEX + MOVABLE_KARANA_COUNT;
  return ((karanaIndex - 2) % MOVABLE_KARANA_COUNT) + 1;
}

/** Returns the sign (1-12) that contains `siderealLongitude`. */
export function getSignIndex(siderealLongitude: number): number {
  return getElementIndex('moonSign', siderealLongitude);
}

export function getKetuLongitude(rahuLongitude: number): number {
  return normalizeAngle(rahuLongitude + 180);
}
