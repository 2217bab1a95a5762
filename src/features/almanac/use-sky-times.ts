import { useTranslation } from 'react-i18next';

import { listSkyEvents, type SkyBody, type SkyEvent } from '@/domain/almanac';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

import { MISSING_VALUE, useDayFormatters } from './use-day-formatters';

/** `value` has one line for each occurrence of `event`. */
export type SkyTime = { event: SkyEvent; label: string; value: string };

export function useSkyTimes(date: IsoDate, place: GeoLocation): Record<SkyBody, SkyTime[]> {
  const { t } = useTranslation();
  const { formatInstant } = useDayFormatters(date, place);

  function describeEvent(event: SkyEvent): SkyTime {
    const times = listSkyEvents(date, place)
      .filter((occurrence) => occurrence.event === event)
      .map(({ instant }) => formatInstant(instant));
    return { event, label: t(`names.terms.${event}`), value: times.length > 0 ? times.join('\n') : MISSING_VALUE };
  }

  return {
    sun: [describeEvent('sunrise'), describeEvent('sunset')],
    moon: [describeEvent('moonrise'), describeEvent('moonset')],
  };
}
