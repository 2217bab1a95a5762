import { useTranslation } from 'react-i18next';

import type { Occasion } from '@/domain/almanac/regional';
import type { IsoDate } from '@/domain/time';
import { useHolidayEntries } from '@/features/holidays';
import { useFormatters } from '@/shared/i18n';
import type { CalendarEntry } from '@/shared/ui';
import { useCalendarTradition } from '@/stores';

import { OccasionSheet } from './components/OccasionSheet';
import { mergeEntries } from './merge-entries';
import { getEntryText } from './occasion-text';
import { useOccasions } from './use-occasions';

/** The monthly Sankranti would repeat the Makar Sankranti festival when both are on one date. */
function omitRepeatedSankranti(occasions: Occasion[]): Occasion[] {
  const festival = occasions.find((occasion) => occasion.kind === 'festival' && occasion.id === 'makarSankranti');
  return occasions.filter(({ kind, date }) => kind !== 'sankranti' || date !== festival?.date);
}

/** Returns the official holidays, festivals and observances of `dayCount` days from `firstDate`. */
export function useHolidayAndFestivalEntries(firstDate: IsoDate, dayCount: number): CalendarEntry[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const tradition = useCalendarTradition();
  const holidayEntries = useHolidayEntries(firstDate, dayCount);
  const result = useOccasions(firstDate, dayCount);
  if (result === null) return holidayEntries;

  const { place, occasions } = result;
  const occasionEntries = omitRepeatedSankranti(occasions).map((occasion): CalendarEntry => {
    const text = getEntryText(occasion, tradition, { ...formatters, t, place });
    return {
      ...text,
      kind: occasion.kind === 'festival' ? 'festival' : 'observance',
      date: occasion.date,
      renderSheet: (onClose) => (
        <OccasionSheet title={text.title} occasion={occasion} place={place} onClose={onClose} />
      ),
    };
  });
  return mergeEntries(holidayEntries, occasionEntries);
}
