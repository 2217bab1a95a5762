import { getItem } from '@/domain/arrays';
import type { Language } from '@/domain/language';
import { buildDate, type IsoDate } from '@/domain/time';

import type { HolidayRecord, HolidayTable } from './holiday-table';

export type Holiday = {
  /** The English name, in every language. */
  id: string;
  date: IsoDate;
  name: string;
  countryCode: string;
  source: string;
  isOptional: boolean;
  /** The date is calculated and not yet confirmed, as for Islamic holidays before the moon is sighted. */
  isEstimated: boolean;
  /** A substitute day off for a holiday that falls on a weekend. */
  isObserved: boolean;
};

/** A `null` subdivision selects the national holidays. */
export type HolidayQuery = { year: number; subdivision: string | null; language: Language };

/** `partial` means that some holidays of lunar calendars are missing. */
type HolidayCoverage = 'full' | 'partial' | 'none';

/** Dates that version 0.111 of the source revised, keyed by country, English name and the date in the table. */
const DATE_CORRECTIONS: Record<string, IsoDate> = {
  'IN/Holi/2027-03-22': '2027-03-23',
  'IN/Mahavir Jayanti/2027-04-18': '2027-04-19',
};

function containsYear(yearRange: number[], year: number): boolean {
  return getItem(yearRange, 0) <= year && year <= getItem(yearRange, 1);
}

function appliesInSubdivision(record: HolidayRecord, subdivision: string | null): boolean {
  const isListed = (codes: string[] = []): boolean => codes.some((code) => code === subdivision);
  return record.includedSubdivisions ? isListed(record.includedSubdivisions) : !isListed(record.excludedSubdivisions);
}

function listRecordDates({ annual = [], dates = [] }: HolidayRecord, year: number): IsoDate[] {
  const monthDays = [
    ...annual.filter((rule) => containsYear(rule.slice(1), year)).map((rule) => getItem(rule, 0)),
    ...dates.filter((date) => Math.floor(date / 10_000) === year).map((date) => date % 10_000),
  ];
  return monthDays.map((monthDay) => buildDate(year, Math.floor(monthDay / 100), monthDay % 100));
}

function expandRecord(table: HolidayTable, record: HolidayRecord, { year, language }: HolidayQuery): Holiday[] {
  const names = getItem(table.names, record.nameIndex);
  return listRecordDates(record, year).map((date) => ({
    id: names.en,
    date: DATE_CORRECTIONS[`${table.country}/${names.en}/${date}`] ?? date,
    name: names[language] ?? names.en,
    countryCode: table.country,
    source: table.source,
    isOptional: record.category === 'optional',
    isEstimated: record.estimated ?? false,
    isObserved: record.observed ?? false,
  }));
}

/** Returns the holidays of a year in date order. A holiday that is both public and optional appears once, as public. */
export function listHolidays(table: HolidayTable, query: HolidayQuery): Holiday[] {
  const holidays = table.holidays
    .filter((record) => appliesInSubdivision(record, query.subdivision))
    .flatMap((record) => expandRecord(table, record, query))
    .sort(
      (first, second) =>
        Date.parse(first.date) - Date.parse(second.date) || Number(first.isOptional) - Number(second.isOptional),
    );
  return holidays.filter(
    (holiday) => holidays.find(({ date, id }) => date === holiday.date && id === holiday.id) === holiday,
  );
}

export function getHolidayCoverage(table: HolidayTable, year: number): HolidayCoverage {
  if (!containsYear(table.years, year)) return 'none';
  return containsYear(table.movableFeastYears, year) ? 'full' : 'partial';
}
