import type { GeoLocation } from '@/domain/places';
import { type Instant, type Interval, type IsoDate, roundToMinute, toLocalDate } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';

export const MISSING_VALUE = '—';

type DayFormatters = {
  formatInstant: (instant: Instant | null) => string;
  formatInterval: (interval: Interval | null) => string;
};

/** Returns formatters for the zone of `place`. They add the date to a time that is not on `date`. */
export function useDayFormatters(date: IsoDate, { timeZone }: GeoLocation): DayFormatters {
  const { formatTimeOnDate, formatTimeRange } = useFormatters();
  const isOnDate = (instant: Instant): boolean => toLocalDate(roundToMinute(instant), timeZone) === date;

  function formatInstant(instant: Instant | null): string {
    return instant === null ? MISSING_VALUE : formatTimeOnDate(instant, timeZone, date);
  }

  function formatInterval(interval: Interval | null): string {
    if (interval === null) return MISSING_VALUE;
    if (isOnDate(interval.start) && isOnDate(interval.end)) return formatTimeRange(interval, timeZone);
    return `${formatInstant(interval.start)} – ${formatInstant(interval.end)}`;
  }

  return { formatInstant, formatInterval };
}
