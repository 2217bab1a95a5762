import type { DayWindow, Occasion, WindowReason } from '@/domain/almanac/regional';

import { getSignPrefix, type TextContext } from './occasion-text';

type Reason = Occasion['reason'];

/** Returns the name of the tithi, nakshatra or sign that decides the date. */
export function getSubjectName(reason: Reason, { getNakshatraName, getSignName, getTithiName }: TextContext): string {
  if (reason.type === 'sankranti') return getSignName(reason.sankranti.signIndex);
  const isNakshatra = reason.type === 'window' && reason.element === 'nakshatra';
  return isNakshatra ? getNakshatraName(reason.span.index) : getTithiName(reason.span.index);
}

/** Returns the time of day that decides the date, or `null` when none does. */
export function getDecidingWindow(reason: Reason): DayWindow | null {
  if (reason.type === 'window') return reason.window;
  const usesSunrise = reason.type === 'ekadashi' || (reason.type === 'sankranti' && reason.rule === 'nextSunrise');
  return usesSunrise ? 'sunrise' : null;
}

function explainWindow(
  { window, outcome }: Pick<WindowReason, 'window' | 'outcome'>,
  names: { name: string; place: string },
  { t }: TextContext,
): string {
  const values = { ...names, window: t(`festivals.windows.${window}.phrase`) };
  switch (outcome) {
    case 'only':
      return t('festivals.reasons.covers', values);
    case 'missed':
      return t('festivals.reasons.missed', values);
    case 'shravana':
    case 'bhadra':
      return t(`festivals.reasons.outcomes.${outcome}`, values);
    default:
      return `${t('festivals.reasons.covers', values)} ${t(`festivals.reasons.outcomes.${outcome}`)}`;
  }
}

/** Returns one or two sentences, such as "Amavasya covers the evening in Edison." */
export function explainReason(reason: Reason, placeName: string, context: TextContext): string {
  const { t, formatDate, formatDateTime, place } = context;
  const name = getSubjectName(reason, context);
  switch (reason.type) {
    case 'window':
      return explainWindow(reason, { name, place: placeName }, context);
    case 'shift':
      return t(`festivals.reasons.shifts.${reason.shift}`, {
        date: formatDate(reason.baseDate, 'dayMonth'),
        place: placeName,
      });
    case 'ekadashi':
      return reason.pattern === 'regular'
        ? explainWindow({ window: 'sunrise', outcome: 'only' }, { name, place: placeName }, context)
        : t(`festivals.reasons.ekadashi.${reason.pattern}`, { place: placeName });
    case 'sankranti': {
      const time = formatDateTime(reason.sankranti.instant, place.timeZone);
      const entry = t('festivals.reasons.sunEnters', {
        sign: getSignPrefix(reason.sankranti, t),
        time,
        place: placeName,
      });
      return reason.rule === 'civilDate' ? entry : `${entry} ${t(`festivals.reasons.sankrantiRules.${reason.rule}`)}`;
    }
  }
}
