import { useTranslation } from 'react-i18next';

import { computeRegionalDate } from '@/domain/almanac/regional';
import { addDays, getMonthEnd, type IsoDate } from '@/domain/time';
import { useActivePlace } from '@/features/places';
import { useFormatters } from '@/shared/i18n';
import { useCalendarTradition } from '@/stores';

import { formatRegionalDate, formatRegionalMonths } from './regional-labels';

/** Returns `date` in the user's calendar tradition, or `null` without a place. */
export function useRegionalDateLabel(date: IsoDate): string | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const tradition = useCalendarTradition();
  const place = useActivePlace();
  return place && formatRegionalDate(computeRegionalDate(date, tradition, place), t, formatters);
}

/** Returns the regional months within the Gregorian month that starts on `month`, or `null` without a place. */
export function useRegionalMonthLabel(month: IsoDate): string | null {
  const { t } = useTranslation();
  const tradition = useCalendarTradition();
  const place = useActivePlace();
  if (place === null) return null;

  // A month's name lasts at least a fortnight, so samples ten days apart miss none.
  const sampleDates = [month, addDays(month, 10), addDays(month, 20), getMonthEnd(month)];
  const regionalDates = sampleDates.map((date) => computeRegionalDate(date, tradition, place));
  return formatRegionalMonths(regionalDates, t);
}
