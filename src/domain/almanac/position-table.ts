import { getItem, listIntegers } from '@/domain/arrays';
import { memoize } from '@/domain/memoize';

import { normalizeAngle, normalizeSignedAngle } from './angles';

/** Ecliptic longitude and latitude in degrees, and distance in astronomical units. */
type EclipticPosition = { lon: number; lat: number; dist: number };

type PositionFunction = (daysSinceJ2000: number) => EclipticPosition;

/** The rows that an interpolation reads, relative to its whole day. Six rows place the Moon within 0.5″. */
const FIRST_ROW_OFFSET = -2;
const LAST_ROW_OFFSET = 3;

/** Returns the first of `values`, then the first of their differences, of their second differences, and so on. */
function listForwardDifferences(values: number[]): number[] {
  if (values.length === 1) return values;
  const differences = values.slice(1).map((value, index) => value - getItem(values, index));
  return [getItem(values, 0), ...listForwardDifferences(differences)];
}

/** Returns the polynomial that takes `values` at x = 0, 1, 2, …, by Newton's forward difference formula. */
function fitPolynomial(values: number[]): (x: number) => number {
  const differences = listForwardDifferences(values);
  return (x) => differences.reduceRight((sum, difference, order) => difference + (sum * (x - order)) / (order + 1));
}

/** Returns the interpolation of `rows`, the positions of consecutive days from `firstDay`. */
function interpolateRows(rows: EclipticPosition[], firstDay: number): PositionFunction {
  // Longitudes are interpolated relative to one row, because they wrap at 360°.
  const baseLon = getItem(rows, 0).lon;
  const getLonOffset = fitPolynomial(rows.map(({ lon }) => normalizeSignedAngle(lon - baseLon)));
  const getLat = fitPolynomial(rows.map(({ lat }) => lat));
  const getDist = fitPolynomial(rows.map(({ dist }) => dist));

  return (daysSinceJ2000) => {
    const x = daysSinceJ2000 - firstDay;
    return { lon: normalizeAngle(baseLon + getLonOffset(x)), lat: getLat(x), dist: getDist(x) };
  };
}

/**
 * Returns a fast equivalent of `computePosition`, which evaluates it for whole days only and interpolates between
 * them. The searches and curves of one date need hundreds of positions, and all of them share a few rows.
 */
export function tabulatePositions(computePosition: PositionFunction): PositionFunction {
  const getRow = memoize(computePosition, (day) => day);

  function interpolateDay(day: number): PositionFunction {
    const firstDay = day + FIRST_ROW_OFFSET;
    const rows = listIntegers(firstDay, day + LAST_ROW_OFFSET).map((rowDay) => getRow(rowDay));
    return interpolateRows(rows, firstDay);
  }

  const getInterpolation = memoize(interpolateDay, (day) => day);
  return (daysSinceJ2000) => getInterpolation(Math.floor(daysSinceJ2000))(daysSinceJ2000);
}
