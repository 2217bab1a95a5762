import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time';
import { createReminderScheduler } from '@/features/events/reminder-scheduler';
import { useEvents } from '@/features/events/use-events';
import { useNotificationBuilder } from '@/features/events/use-notification-builder';
import { useNotificationPermission } from '@/features/events/use-notification-permission';
import { subscribeToForeground, useDeviceTimeZone, useServices } from '@/platform';
import { useToast } from '@/shared/ui';

/**
 * Opens the day of a tapped notification. Updates the notifications at launch, on return to the foreground, and when
 * the events, the permission, the zone, the language or the clock format changes.
 */
export function ReminderScheduler({ onOpenDay }: { onOpenDay: (date: IsoDate) => void }): null {
  const { t } = useTranslation();
  const { notifier, clock } = useServices();
  const showToast = useToast();
  const events = useEvents();
  const timeZone = useDeviceTimeZone();
  const permission = useNotificationPermission();
  const buildNotification = useNotificationBuilder();
  const [scheduler] = useState(() => createReminderScheduler({ notifier, clock }));

  useEffect(() => notifier.subscribeToTaps(onOpenDay), [notifier, onOpenDay]);

  useEffect(() => {
    function updateNotifications(): void {
      scheduler
        .updateNotifications({ events, timeZone, buildNotification })
        .catch(() =>
          showToast(t('events.reminder.failed'), { label: t('common.retry'), onPress: updateNotifications }),
        );
    }

    updateNotifications();
    return subscribeToForeground(updateNotifications);
  }, [scheduler, events, timeZone, permission, buildNotification, showToast, t]);

  return null;
}
