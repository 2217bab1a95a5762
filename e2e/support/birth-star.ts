import { type IsoDate, parseDate } from '@/domain/time';
import { createDateFormatters } from '@/shared/i18n/date-formatters';

import type { PreviewApp } from './preview-app';

const YEARS_PER_RANGE = 20;

export async function openFinder({ openTab, pressControl, t }: PreviewApp): Promise<void> {
  await openTab('almanac');
  await pressControl(t('names.terms.birthStar'));
}

/** Fills the empty date field: a range of years, the year, the month and the day. */
export async function pickBirthDate({ getControl, pressControl, t }: PreviewApp, date: IsoDate): Promise<void> {
  const { year, month } = parseDate(date);
  const firstYear = year - (year % YEARS_PER_RANGE);
  await pressControl(t('birthStar.form.date'));
  await pressControl(`${firstYear}–${firstYear + YEARS_PER_RANGE - 1}`, 'radio');
  await pressControl(String(year), 'radio');
  await pressControl(t(`dates.months.${month - 1}`), 'radio');
  await pressControl(createDateFormatters(t).formatDate(date, 'full'));
  await pressControl(t('common.apply'));
  await getControl(t('common.apply')).waitFor({ state: 'detached' });
}
