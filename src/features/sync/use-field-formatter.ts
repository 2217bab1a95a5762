import { useTranslation } from 'react-i18next';

import type { ContentField, EventContent, EventSchedule } from '@/domain/events';
import { type Instant, toLocalDate } from '@/domain/time';
import { useDeviceTimeZone } from '@/platform';
import { useFormatters } from '@/shared/i18n';

/** Returns a function that formats one field of an event in full, so that two versions can be compared as text. */
export function useFieldFormatter(): (content: EventContent, field: ContentField) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimeRange } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const formatDay = (instant: Instant): string => formatDate(toLocalDate(instant, timeZone), 'weekdayYear');

  function formatSchedule({ allDay, start, end }: EventSchedule): string {
    if (allDay) {
      const dates = start === end ? [start] : [start, end];
      return `${dates.map((date) => formatDate(date, 'weekdayYear')).join(' – ')}\n${t('events.allDay')}`;
    }
    if (formatDay(start) === formatDay(end)) return `${formatDay(start)}\n${formatTimeRange({ start, end }, timeZone)}`;
    return [start, end].map((instant) => `${formatDay(instant)}, ${formatTime(instant, timeZone)}`).join(' –\n');
  }

  return (content, field) => (field === 'schedule' ? formatSchedule(content) : (content[field] ?? ''));
}
