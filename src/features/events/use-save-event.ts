import { useTranslation } from 'react-i18next';

import type { CalendarEvent, EventFields, SaveOptions } from '@/domain/events';
import { computeFireAt } from '@/domain/reminders';
import { useAccountEmail } from '@/features/sync';
import { useServices } from '@/platform';
import { useToast, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

import { useNotificationPermission } from './use-notification-permission';

type SaveEvent = (fields: EventFields, options: Pick<SaveOptions, 'removeFromGoogle'>) => Promise<boolean>;

/** Returns a function that resolves to whether the event was stored. A toast reports a reminder that will not fire. */
export function useSaveEvent(original: CalendarEvent | null): SaveEvent {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const { createEvent, updateEvent } = useStores().events.getState();
  const accountEmail = useAccountEmail();
  const permission = useNotificationPermission();
  const guardWrite = useWriteGuard();
  const showToast = useToast();

  function reportInactiveReminder(fields: EventFields): void {
    if (fields.reminderMinutes === null) return;
    if (computeFireAt(fields, fields.reminderMinutes, device.getTimeZone()) <= clock.getNow()) {
      showToast(t('events.reminder.savedInPast'));
    } else if (permission === 'denied') {
      const action = { label: t('common.openSettings'), onPress: () => void device.openSystemSettings() };
      showToast(t('events.reminder.savedWhileOff'), action);
    }
  }

  return async (fields, { removeFromGoogle }) => {
    const options = { accountEmail, removeFromGoogle };
    const isSaved = await guardWrite(original ? updateEvent(original, fields, options) : createEvent(fields, options));
    if (isSaved) reportInactiveReminder(fields);
    return isSaved;
  };
}
