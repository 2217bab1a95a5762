import type { GeoLocation } from '@/domain/places';
import { DAY_MS, type IsoDate, listDates } from '@/domain/time';

import { normalizeAngle } from './angles';
import { estimateDaylight } from './daylight-estimate';
import { computeElementIndex, getElementIndex } from './elements';
import { ELONGATION_MARGIN, estimateElongation } from './elongation-estimate';
import { findAlmanacDayStart } from './rise-set';
import { assertValidGridRange, assertValidPlace } from './validation';

const MAX_ELONGATION_PER_MS = 15 / DAY_MS;

/** Returns `null` when a tithi boundary is within the error of the estimates. */
function estimateSunriseTithi(date: IsoDate, place: GeoLocation): number | null {
  const daylight = estimateDaylight(date, place);
  if (daylight === null) return null;
  const elongation = estimateElongation(daylight.sunrise);
  const margin = ELONGATION_MARGIN + daylight.marginMs * MAX_ELONGATION_PER_MS;
  const earliestIndex = getElementIndex('tithi', normalizeAngle(elongation - margin));
  const latestIndex = getElementIndex('tithi', normalizeAngle(elongation + margin));
  return earliestIndex === latestIndex ? earliestIndex : null;
}

/** Returns the `tithiIndex` of `dayCount` consecutive days. Only days that the estimates leave open need a search. */
export function computeSunriseTithis(firstDate: IsoDate, dayCount: number, place: GeoLocation): number[] {
  assertValidGridRange(firstDate, dayCount);
  assertValidPlace(place);
  return listDates(firstDate, dayCount).map(
    (date) => estimateSunriseTithi(date, place) ?? computeElementIndex('tithi', findAlmanacDayStart(date, place)),
  );
}
