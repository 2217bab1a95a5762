import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listIntegers } from '@/domain/arrays';
import { type Holiday, listHolidays } from '@/domain/holidays';
import { addDays, type IsoDate, parseDate } from '@/domain/time';
import { useLanguage } from '@/shared/i18n';
import type { CalendarEntry } from '@/shared/ui';
import { useSetting } from '@/stores';

import { useHolidayTable } from './use-holiday-table';

function getCategory({ isObserved, isOptional }: Holiday): 'observed' | 'optional' | 'public' {
  if (isObserved) return 'observed';
  return isOptional ? 'optional' : 'public';
}

function toCalendarEntry(holiday: Holiday, t: TFunction): CalendarEntry {
  const category = getCategory(holiday);
  const markEstimate = (label: string): string => (holiday.isEstimated ? t('holidays.estimated', { label }) : label);
  return {
    id: holiday.id,
    kind: 'holiday',
    date: holiday.date,
    title: holiday.name,
    summary: markEstimate(t(category === 'public' ? 'holidays.holiday' : `holidays.categories.${category}`)),
    description: markEstimate(t(`holidays.categories.${category}`)),
  };
}

export function useHolidayEntries(firstDate: IsoDate, dayCount: number): CalendarEntry[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const subdivision = useSetting('holidaySubdivision');
  const table = useHolidayTable();

  return useMemo(() => {
    if (!table) return [];
    const lastDate = addDays(firstDate, dayCount - 1);
    return listIntegers(parseDate(firstDate).year, parseDate(lastDate).year)
      .flatMap((year) => listHolidays(table, { year, subdivision, language }))
      .filter(({ date }) => firstDate <= date && date <= lastDate)
      .map((holiday) => toCalendarEntry(holiday, t));
  }, [table, firstDate, dayCount, subdivision, language, t]);
}
