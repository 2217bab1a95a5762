import { useTranslation } from 'react-i18next';

import { listSkyNotes } from '@/domain/almanac';
import type { NamedLocation } from '@/domain/places';
import { DAY_MS, getCivilDay, type IsoDate } from '@/domain/time';
import { usePlaceName } from '@/features/places';
import { useForeignZoneName, useFormatters } from '@/shared/i18n';

/** Returns what a reader needs to interpret the day's times: missing events, a clock change and a foreign zone. */
export function useSkyNotes(date: IsoDate, place: NamedLocation): string[] {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const placeName = usePlaceName(place);
  const zoneName = useForeignZoneName(date, place);

  const notes = listSkyNotes(date, place).map(({ kind, event, instant }) => {
    const nextEvent = t(`almanac.notes.next.${event}`, { time: formatDateTime(instant, place.timeZone) });
    return `${t(`almanac.notes.${kind}`)}\n${nextEvent}`;
  });

  const { start, end } = getCivilDay(date, place.timeZone);
  if (end - start !== DAY_MS) notes.push(t('almanac.notes.clockChange', { duration: formatDuration(end - start) }));
  if (zoneName !== null) notes.push(t('almanac.notes.timeZone', { place: placeName, zone: zoneName }));
  return notes;
}
