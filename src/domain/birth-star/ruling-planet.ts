import { getItem } from '@/domain/arrays';

/** The Vimshottari order. It starts at Ashwini and repeats three times over the 27 nakshatras. */
const RULING_PLANETS = ['ketu', 'venus', 'sun', 'moon', 'mars', 'rahu', 'jupiter', 'saturn', 'mercury'] as const;

export type Planet = (typeof RULING_PLANETS)[number];

export function getRulingPlanet(nakshatraIndex: number): Planet {
  return getItem(RULING_PLANETS, (nakshatraIndex - 1) % RULING_PLANETS.length);
}
