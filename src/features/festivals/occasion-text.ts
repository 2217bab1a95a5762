import type { TFunction } from 'i18next';

import type { Occasion, Sankranti } from '@/domain/almanac/regional';
import type { GeoLocation } from '@/domain/places';
import type { CalendarTradition } from '@/domain/settings';
import { type Interval, toLocalDate } from '@/domain/time';
import type { Formatters } from '@/shared/i18n';
import type { CalendarEntry } from '@/shared/ui';

import { getFestivalName } from './festival-names';

export type TextContext = Formatters & { t: TFunction; place: GeoLocation };

type EntryText = Pick<CalendarEntry, 'id' | 'title' | 'summary' | 'description'>;

/** Returns "19 Jan, 1:28 – 3:46 PM". */
export function formatDatedRange(interval: Interval, { formatDate, formatTimeRange, place }: TextContext): string {
  const date = toLocalDate(interval.start, place.timeZone);
  return `${formatDate(date, 'dayMonth')}, ${formatTimeRange(interval, place.timeZone)}`;
}

/** Returns the form of a sign's name that precedes a noun, which differs from `getSignName` in southern languages. */
export function getSignPrefix({ signIndex }: Sankranti, t: TFunction): string {
  return t(`festivals.signPrefixes.${signIndex - 1}`);
}

export function getEntryText(occasion: Occasion, tradition: CalendarTradition, context: TextContext): EntryText {
  const { t, formatTimeOnDate, place } = context;
  if (occasion.kind === 'festival') {
    const name = getFestivalName(occasion.id, tradition);
    const summary = t('festivals.festival');
    return { id: name, title: t(`festivals.names.${name}`), summary, description: summary };
  }

  const id = occasion.kind;
  const title = t(`festivals.observances.${occasion.kind}.label`);
  switch (occasion.kind) {
    case 'ekadashi':
      return {
        id,
        title: t('festivals.ekadashiTitle', { name: t(`festivals.ekadashiNames.${occasion.name}`) }),
        summary: t('festivals.fast'),
        description: `${t('festivals.parana')}: ${formatDatedRange(occasion.parana, context)}`,
      };
    case 'sankashti': {
      const summary =
        occasion.moonrise === null
          ? t('festivals.noMoonrise')
          : `${t('names.terms.moonrise')} ${formatTimeOnDate(occasion.moonrise, place.timeZone, occasion.date)}`;
      return { id, title, summary, description: summary };
    }
    case 'sankranti': {
      const { sankranti } = occasion.reason;
      const sign = getSignPrefix(sankranti, t);
      const summary = formatTimeOnDate(sankranti.instant, place.timeZone, occasion.date);
      const description = `${t('festivals.sheet.sunEnters', { sign })}: ${summary}`;
      return { id, title: t('festivals.sankrantiTitle', { sign }), summary, description };
    }
    default:
      return {
        id,
        title,
        summary: t('festivals.observance'),
        description: t(`festivals.observances.${occasion.kind}.description`),
      };
  }
}
