import { getItem } from '@/domain/arrays';

export type TaraQuality = 'favourable' | 'unfavourable' | 'mixed';

/** `index` is 1 (Janma) to 9 (Parama Mitra). */
export type Tara = { index: number; quality: TaraQuality };

const NAKSHATRA_COUNT = 27;

/** Janma is `mixed` because traditions disagree on it. */
const TARA_QUALITIES: readonly TaraQuality[] = [
  'mixed',
  'favourable',
  'unfavourable',
  'favourable',
  'unfavourable',
  'favourable',
  'unfavourable',
  'favourable',
  'favourable',
];

/** Counts from the birth star to the day's star, inclusively, in cycles of nine. */
export function getTara(birthNakshatraIndex: number, dayNakshatraIndex: number): Tara {
  const offset = (dayNakshatraIndex - birthNakshatraIndex + NAKSHATRA_COUNT) % TARA_QUALITIES.length;
  return { index: offset + 1, quality: getItem(TARA_QUALITIES, offset) };
}
