import { memoize } from '@/domain/memoize';

import { normalizeAngle, normalizeSignedAngle } from './angles';

/** Ecliptic longitude and latitude in degrees, and distance in astronomical units. */
export type EclipticPosition = { lon: number; lat: number; dist: number };

type PositionFunction = (daysSinceJ2000: number) => EclipticPosition;

/** The rows that an interpolation reads, relative to its whole day. Six rows place the Moon within 0.5″. */
const ROW_OFFSETS = [-2, -1, 0, 1, 2, 3];

function computeLagrangeWeight(rowOffset: number, dayFraction: number): number {
  let weight = 1;
  for (const otherOffset of ROW_OFFSETS) {
    if (otherOffset !== rowOffset) weight *= (dayFraction - otherOffset) / (rowOffset - otherOffset);
  }
  return weight;
}

/**
 * Returns a fast equivalent of `computePosition`, which evaluates it for whole days only and interpolates between
 * them. The searches and curves of one date need hundreds of positions, and all of them share a few rows.
 */
export function tabulatePositions(computePosition: PositionFunction): PositionFunction {
  const getRow = memoize(computePosition, (day) => day);

  return (daysSinceJ2000) => {
    const day = Math.floor(daysSinceJ2000);
    // Longitudes are interpolated relative to one row, because they wrap at 360°.
    const baseLon = getRow(day).lon;
    let lon = baseLon;
    let lat = 0;
    let dist = 0;
    for (const rowOffset of ROW_OFFSETS) {
      const row = getRow(day + rowOffset);
      const weight = computeLagrangeWeight(rowOffset, daysSinceJ2000 - day);
      lon += weight * normalizeSignedAngle(row.lon - baseLon);
      lat += weight * row.lat;
      dist += weight * row.dist;
    }
    return { lon: normalizeAngle(lon), lat, dist };
  };
}
