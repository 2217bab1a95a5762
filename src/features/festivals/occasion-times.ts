import { type DayWindow, findDayWindow, type Occasion } from '@/domain/almanac/regional';
import { type IsoDate, toLocalDate } from '@/domain/time';

import { formatDatedRange, type TextContext } from './occasion-text';
import { getSubjectName } from './reason-text';

export type OccasionTime = { label: string; value: string };

function formatWindow(window: DayWindow, date: IsoDate, context: TextContext): string {
  const { t, formatTimeOnDate, formatTimeRange, place } = context;
  const interval = findDayWindow(window, date, place);
  if (interval === null) return t('festivals.noMoonrise');
  if (window === 'sunrise' || window === 'moonrise') return formatTimeOnDate(interval.start, place.timeZone, date);
  const isOnDate = toLocalDate(interval.start, place.timeZone) === date;
  return isOnDate ? formatTimeRange(interval, place.timeZone) : formatDatedRange(interval, context);
}

function listKeyTimes(occasion: Occasion, context: TextContext): OccasionTime[] {
  const { t } = context;
  if (occasion.kind === 'ekadashi')
    return [{ label: t('festivals.parana'), value: formatDatedRange(occasion.parana, context) }];
  if (occasion.reason.type !== 'window') return [];
  const { window } = occasion.reason;
  return [{ label: t(`festivals.windows.${window}.label`), value: formatWindow(window, occasion.date, context) }];
}

/** Returns the time at which the occasion is kept, then the times of its tithi, nakshatra or sankranti. */
export function listOccasionTimes(occasion: Occasion, context: TextContext): OccasionTime[] {
  const { t, formatDateTime, place } = context;
  const { reason } = occasion;
  const name = getSubjectName(reason, context);
  if (reason.type === 'sankranti') {
    const value = formatDateTime(reason.sankranti.instant, place.timeZone);
    return [{ label: t('festivals.sheet.sunEnters', { sign: name }), value }];
  }
  return [
    ...listKeyTimes(occasion, context),
    { label: t('festivals.sheet.begins', { name }), value: formatDateTime(reason.span.start, place.timeZone) },
    { label: t('festivals.sheet.ends', { name }), value: formatDateTime(reason.span.end, place.timeZone) },
  ];
}
