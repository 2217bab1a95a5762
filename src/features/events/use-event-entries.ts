import NotificationsIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import NotificationsOffIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import SyncProblemIcon from '@material-symbols/svg-400/rounded/sync_problem.svg';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/domain/events';
import { addDays, type IsoDate } from '@/domain/time';
import { useDeviceTimeZone } from '@/platform';
import type { CalendarEntry } from '@/shared/ui';

import { useEventFormatters } from './use-event-formatters';
import { useEvents } from './use-events';
import { useNotificationPermission } from './use-notification-permission';
import { useOpenEvent } from './use-open-event';

function getIndicator(event: CalendarEvent, isPermissionDenied: boolean, t: TFunction): CalendarEntry['indicator'] {
  if (event.syncState === 'conflict') return { icon: SyncProblemIcon, label: t('sync.conflict.hint') };
  if (event.isRejected) return { icon: SyncProblemIcon, label: t('sync.rejected') };
  if (event.reminderMinutes === null) return undefined;
  return isPermissionDenied
    ? { icon: NotificationsOffIcon, label: t('events.reminder.isOff') }
    : { icon: NotificationsIcon, label: t('events.reminder.isOn') };
}

/** Returns one entry for each date that an event covers. */
export function useEventEntries(firstDate: IsoDate, dayCount: number): CalendarEntry[] {
  const { t } = useTranslation();
  const formatters = useEventFormatters();
  const events = useEvents();
  const timeZone = useDeviceTimeZone();
  const isPermissionDenied = useNotificationPermission() === 'denied';
  const openEvent = useOpenEvent();

  return useMemo(() => {
    const buildEntry = (event: CalendarEvent, date: IsoDate): CalendarEntry => ({
      id: event.id,
      kind: 'event',
      date,
      title: formatters.formatTitle(event),
      summary: formatters.formatSummary(event, date),
      description: formatters.formatSchedule(event),
      indicator: getIndicator(event, isPermissionDenied, t),
      onPress: () => openEvent(event),
    });

    return events
      .listEventsByDay(firstDate, dayCount, timeZone)
      .flatMap((dayEvents, dayIndex) => dayEvents.map((event) => buildEntry(event, addDays(firstDate, dayIndex))));
  }, [t, formatters, events, firstDate, dayCount, timeZone, isPermissionDenied, openEvent]);
}
