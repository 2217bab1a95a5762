import type { TFunction } from 'i18next';

/** Indices start at 1, as in the domain. */
export type AlmanacNames = {
  /** "Shashthi" */
  getTithiName: (tithiIndex: number) => string;
  /** "Shukla Shashthi". The full and the new moon have no paksha prefix. */
  getFullTithiName: (tithiIndex: number) => string;
  getNakshatraName: (nakshatraIndex: number) => string;
  getSignName: (signIndex: number) => string;
  /** "Vrishabha 15° 58′", for a sidereal longitude in [0, 360). */
  formatSignPosition: (siderealLongitude: number) => string;
};

const ARCMINUTES_PER_SIGN = 30 * 60;

export function createAlmanacNames(t: TFunction): AlmanacNames {
  const getNakshatraName = (nakshatraIndex: number): string => t(`names.nakshatras.${nakshatraIndex - 1}`);
  const getSignName = (signIndex: number): string => t(`names.moonSigns.${signIndex - 1}`);

  // Both halves of the month share names 0-13. Name 14 is the full moon and name 15 the new moon.
  const getTithiName = (tithiIndex: number): string =>
    t(`names.tithis.${tithiIndex === 30 ? 15 : (tithiIndex - 1) % 15}`);

  function getFullTithiName(tithiIndex: number): string {
    const tithi = getTithiName(tithiIndex);
    if (tithiIndex % 15 === 0) return tithi;
    return t(tithiIndex < 15 ? 'names.waxingTithi' : 'names.waningTithi', { tithi });
  }

  function formatSignPosition(siderealLongitude: number): string {
    // Rounding must not carry a position into the next sign.
    const arcminutes = Math.min(Math.round((siderealLongitude % 30) * 60), ARCMINUTES_PER_SIGN - 1);
    return `${getSignName(Math.floor(siderealLongitude / 30) + 1)} ${Math.floor(arcminutes / 60)}° ${arcminutes % 60}′`;
  }

  return { getTithiName, getFullTithiName, getNakshatraName, getSignName, formatSignPosition };
}
