import { useTranslation } from 'react-i18next';

import { findUpcomingSkyEvent, getEventBody, type SkyBody } from '@/domain/almanac';
import type { GeoLocation } from '@/domain/places';
import { type IsoDate, roundToMinute, toLocalDate } from '@/domain/time';
import { useNow } from '@/platform';
import { useFormatters } from '@/shared/i18n';

type Countdown = { body: SkyBody; text: string };

/** Returns the time to the next rise or set, or `null` when `date` is not the current date at `place`. */
export function useCountdown(date: IsoDate, place: GeoLocation): Countdown | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useNow();

  const upcoming = toLocalDate(now, place.timeZone) === date ? findUpcomingSkyEvent(now, place) : null;
  if (upcoming === null) return null;

  const event = t(`names.terms.${upcoming.event}`);
  const remainingMs = roundToMinute(upcoming.instant) - now;
  const text =
    remainingMs === 0
      ? t('almanac.sky.eventNow', { event })
      : t('almanac.sky.countdown', { event, duration: formatDuration(remainingMs) });
  return { body: getEventBody(upcoming.event), text };
}
