import { type DayWindow, findDayWindow, findSolarDay, type Occasion } from '@/domain/almanac/regional';
import { type IsoDate, toLocalDate } from '@/domain/time';

import { formatDatedRange, getSignPrefix, type TextContext } from './occasion-text';
import { getSubjectName } from './reason-text';

type OccasionDetail = { label: string; value: string };

function formatWindow(window: DayWindow, date: IsoDate, context: TextContext): string {
  const { t, formatTimeOnDate, formatTimeRange, place } = context;
  const interval = findDayWindow(window, date, place);
  if (interval === null) return t('festivals.noMoonrise');
  if (window === 'sunrise' || window === 'moonrise') return formatTimeOnDate(interval.start, place.timeZone, date);
  const isOnDate = toLocalDate(interval.start, place.timeZone) === date;
  return isOnDate ? formatTimeRange(interval, place.timeZone) : formatDatedRange(interval, context);
}

function listLeadingDetails(occasion: Occasion, context: TextContext): OccasionDetail[] {
  const { t, place } = context;
  const { date, reason } = occasion;
  if (occasion.kind === 'ekadashi') {
    return [
      { label: t('festivals.parana'), value: formatDatedRange(occasion.parana, context) },
      {
        label: t('festivals.settings.ekadashiRule'),
        value: t(`festivals.ekadashiRules.${occasion.reason.rule}.label`),
      },
    ];
  }
  if (reason.type !== 'window' || (reason.window === 'sunrise' && findSolarDay(date, place).isPolar)) return [];
  return [{ label: t(`festivals.windows.${reason.window}.label`), value: formatWindow(reason.window, date, context) }];
}

/** Returns the time at which the occasion is kept, then the times of its tithi, nakshatra or sankranti. */
export function listOccasionDetails(occasion: Occasion, context: TextContext): OccasionDetail[] {
  const { t, formatDateTime, place } = context;
  const { reason } = occasion;
  if (reason.type === 'sankranti') {
    const value = formatDateTime(reason.sankranti.instant, place.timeZone);
    return [{ label: t('festivals.sheet.sunEnters', { sign: getSignPrefix(reason.sankranti, t) }), value }];
  }
  const name = getSubjectName(reason, context);
  return [
    ...listLeadingDetails(occasion, context),
    { label: t('festivals.sheet.begins', { name }), value: formatDateTime(reason.span.start, place.timeZone) },
    { label: t('festivals.sheet.ends', { name }), value: formatDateTime(reason.span.end, place.timeZone) },
  ];
}
