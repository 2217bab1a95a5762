import { useTranslation } from 'react-i18next';

import { computeSkyDay, SKY_BODIES } from '@/domain/almanac';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

import { useDayFormatters } from './use-day-formatters';

/** Returns what the sky chart shows, in words for a screen reader. */
export function useSkyDescription(date: IsoDate, place: GeoLocation): string {
  const { t } = useTranslation();
  const { formatInstant } = useDayFormatters(date, place);
  const { events, altitudeCurves } = computeSkyDay(date, place);

  const eventPhrases = events.map(({ event, instant }) =>
    t('almanac.sky.eventAt', { event: t(`names.terms.${event}`), time: formatInstant(instant) }),
  );
  const peakSentences = SKY_BODIES.flatMap((body) => {
    const degrees = Math.round(Math.max(...altitudeCurves[body].map(({ altitude }) => altitude)));
    return degrees > 0 ? t(`almanac.sky.peak.${body}`, { degrees }) : [];
  });
  return `${[t('almanac.sky.title'), ...eventPhrases].join(', ')}. ${peakSentences.join(' ')}`;
}
