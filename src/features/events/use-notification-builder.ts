import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getDateSpan } from '@/domain/events';
import type { Reminder } from '@/domain/reminders';
import { type LocalNotification, useDeviceTimeZone } from '@/platform';
import { useFormatters } from '@/shared/i18n';

import { useEventFormatters } from './use-event-formatters';

/** The body names the date, not "Today" or "Tomorrow", because a notification can stay in the list for days. */
export function useNotificationBuilder(): (reminder: Reminder) => LocalNotification {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatTitle, formatSchedule } = useEventFormatters();
  const timeZone = useDeviceTimeZone();

  return useCallback(
    ({ event, fireAt, notificationId }) => {
      const date = getDateSpan(event, timeZone).firstDate;
      return {
        id: notificationId,
        title: formatTitle(event),
        body: formatSchedule(event, formatDate(date, 'weekday')),
        fireAt,
        date,
        channelName: t('events.reminder.channelName'),
      };
    },
    [t, formatDate, formatTitle, formatSchedule, timeZone],
  );
}
