import { useTranslation } from 'react-i18next';

import { listSkyEvents, SKY_EVENTS, type SkyEvent } from '@/domain/almanac';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

import { MISSING_VALUE, useDayFormatters } from './use-day-formatters';

/** `value` has one line for each occurrence of `event`. */
export type SkyTime = { event: SkyEvent; label: string; value: string };

export function useSkyTimes(date: IsoDate, place: GeoLocation): SkyTime[] {
  const { t } = useTranslation();
  const { formatInstant } = useDayFormatters(date, place);

  return SKY_EVENTS.map((event) => {
    const times = listSkyEvents(date, place)
      .filter((occurrence) => occurrence.event === event)
      .map(({ instant }) => formatInstant(instant));
    return { event, label: t(`names.terms.${event}`), value: times.length > 0 ? times.join('\n') : MISSING_VALUE };
  });
}
