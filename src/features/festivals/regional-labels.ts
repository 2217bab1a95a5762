import type { TFunction } from 'i18next';

import type { RegionalDate } from '@/domain/almanac/regional';
import { getItem } from '@/domain/arrays';
import type { Formatters } from '@/shared/i18n';

function joinDistinct(texts: string[]): string {
  return [...new Set(texts)].join(' – ');
}

function getMonthName(date: RegionalDate, t: TFunction): string {
  if (date.kind === 'solar') return t(`festivals.solarMonths.${date.tradition}.${date.monthIndex - 1}`);
  const name = t(`names.lunarMonths.${date.monthIndex - 1}`);
  return date.isAdhika ? `${t('names.terms.adhika')} ${name}` : name;
}

function formatYears(dates: RegionalDate[], t: TFunction): string {
  const { tradition } = getItem(dates, 0);
  const years = dates.map(({ year }) => (tradition === 'tamil' ? t(`festivals.tamilYears.${year - 1}`) : String(year)));
  return t(`festivals.years.${tradition}`, { year: joinDistinct(years) });
}

/** Returns "Thai 1, Parabhava year" or "Pausha Shukla Shashthi, Shaka 1948". */
export function formatRegionalDate(date: RegionalDate, t: TFunction, { getFullTithiName }: Formatters): string {
  const month = getMonthName(date, t);
  const monthAndDay =
    date.kind === 'solar'
      ? t('festivals.solarDate', { month, day: date.day })
      : `${month} ${getFullTithiName(date.tithiIndex)}`;
  return `${monthAndDay}, ${formatYears([date], t)}`;
}

/** Returns the months and years of `dates`, as in "Phalguna – Chaitra, Shaka 1948 – 1949". */
export function formatRegionalMonths(dates: RegionalDate[], t: TFunction): string {
  return `${joinDistinct(dates.map((date) => getMonthName(date, t)))}, ${formatYears(dates, t)}`;
}
