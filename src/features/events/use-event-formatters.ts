import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type EventContent, type EventSchedule, getDateSpan } from '@/domain/events';
import type { IsoDate } from '@/domain/time';
import { useDeviceTimeZone } from '@/platform';
import { type Formatters, useFormatters } from '@/shared/i18n';

/** Times are in the device's zone. Examples are in English. */
type EventFormatters = {
  /** The title, or "(No title)" for an imported event without one. */
  formatTitle: (content: EventContent) => string;
  /** "10:00 AM", "All day" or "Until 5:30 AM": the part of `schedule` that falls on `date`. */
  formatSummary: (schedule: EventSchedule, date: IsoDate) => string;
  /**
   * "10:00 – 10:45 AM" or "All day", after `dateLabel` when it is given. A schedule of several days names its own dates
   * instead: "21 Jan, 9:40 PM – 22 Jan, 5:30 AM".
   */
  formatSchedule: (schedule: EventSchedule, dateLabel?: string) => string;
};

function createEventFormatters(t: TFunction, formatters: Formatters, timeZone: string): EventFormatters {
  const { formatDate, formatDateTime, formatTime, formatTimeRange } = formatters;

  function formatSummary(schedule: EventSchedule, date: IsoDate): string {
    if (schedule.allDay) return t('events.allDay');
    const { firstDate, lastDate } = getDateSpan(schedule, timeZone);
    if (date === firstDate) return formatTime(schedule.start, timeZone);
    return date === lastDate ? t('events.until', { time: formatTime(schedule.end, timeZone) }) : t('events.allDay');
  }

  function formatSingleDay(schedule: EventSchedule): string {
    if (schedule.allDay) return t('events.allDay');
    return schedule.start === schedule.end ? formatTime(schedule.start, timeZone) : formatTimeRange(schedule, timeZone);
  }

  function formatMultipleDays({ allDay, start, end }: EventSchedule): string {
    return allDay
      ? `${formatDate(start, 'weekday')} – ${formatDate(end, 'weekday')}`
      : `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`;
  }

  function formatSchedule(schedule: EventSchedule, dateLabel?: string): string {
    const { firstDate, lastDate } = getDateSpan(schedule, timeZone);
    if (firstDate !== lastDate) return formatMultipleDays(schedule);
    return dateLabel === undefined ? formatSingleDay(schedule) : `${dateLabel} · ${formatSingleDay(schedule)}`;
  }

  return { formatTitle: ({ title }) => title || t('sync.untitled'), formatSummary, formatSchedule };
}

export function useEventFormatters(): EventFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const timeZone = useDeviceTimeZone();
  return useMemo(() => createEventFormatters(t, formatters, timeZone), [t, formatters, timeZone]);
}
