import type { TFunction } from 'i18next';

import { countDaysBetween, getWeekday, type IsoDate, parseDate } from '@/domain/time';

/**
 * In English: `dayMonth` "14 Jan", `dayMonthYear` "14 Jan 2027", `weekday` "Thu, 14 Jan", `weekdayYear`
 * "Thu, 14 Jan 2027", `full` "Thursday, 14 January 2027" and `monthYear` "January 2027".
 */
export type DateStyle = 'dayMonth' | 'dayMonthYear' | 'weekday' | 'weekdayYear' | 'full' | 'monthYear';

export type DateFormatters = {
  formatDate: (date: IsoDate, style: DateStyle) => string;
  /** Returns "Today", "Tomorrow" or "Yesterday", or else the date, with its year when that differs from today's. */
  formatRelativeDate: (date: IsoDate, today: IsoDate) => string;
};

export function createDateFormatters(t: TFunction): DateFormatters {
  function formatDate(date: IsoDate, style: DateStyle): string {
    const { year, month, day } = parseDate(date);
    switch (style) {
      case 'dayMonth':
        return `${day} ${t(`dates.monthsShort.${month - 1}`)}`;
      case 'dayMonthYear':
        return `${formatDate(date, 'dayMonth')} ${year}`;
      case 'weekday':
        return `${t(`dates.weekdaysShort.${getWeekday(date)}`)}, ${formatDate(date, 'dayMonth')}`;
      case 'weekdayYear':
        return `${formatDate(date, 'weekday')} ${year}`;
      case 'full':
        return `${t(`dates.weekdays.${getWeekday(date)}`)}, ${day} ${formatDate(date, 'monthYear')}`;
      case 'monthYear':
        return `${t(`dates.months.${month - 1}`)} ${year}`;
    }
  }

  function formatRelativeDate(date: IsoDate, today: IsoDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    if (dayOffset === -1) return t('dates.yesterday');
    return formatDate(date, parseDate(date).year === parseDate(today).year ? 'weekday' : 'weekdayYear');
  }

  return { formatDate, formatRelativeDate };
}
