import { assertValidGridRange, assertValidPlace } from '@/domain/almanac/validation';
import type { GeoLocation } from '@/domain/places';
import type { CalendarTradition, EkadashiRule, ObservanceKind } from '@/domain/settings';
import { countDaysBetween } from '@/domain/time';

import { type DateRange, selectInRange } from './date-range';
import { listTraditionRules } from './festival-rules';
import { type Festival, findFestivalsInRange } from './festivals';
import { findObservances, type Observance } from './observances';

/** An annual festival or a monthly observance, with the reason for its date. */
export type Occasion = Festival | Observance;

export type OccasionOptions = {
  tradition: CalendarTradition;
  observanceKinds: readonly ObservanceKind[];
  ekadashiRule: EkadashiRule;
};

/** Returns the festivals and observances in `range` in date order, with the festivals of a date first. */
export function findOccasions(range: DateRange, place: GeoLocation, options: OccasionOptions): Occasion[] {
  assertValidGridRange(range.firstDate, countDaysBetween(range.firstDate, range.lastDate) + 1);
  assertValidPlace(place);
  const { tradition, observanceKinds, ekadashiRule } = options;
  const festivals = findFestivalsInRange(listTraditionRules(tradition), range, place);
  const observances = observanceKinds.flatMap((kind) => findObservances(kind, ekadashiRule, range, place));
  return selectInRange([...festivals, ...observances], range);
}
