import NotificationsOffIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type EventFields, getDateSpan, REMINDER_MINUTES, type ReminderMinutes } from '@/domain/events';
import { computeFireAt } from '@/domain/reminders';
import {
  useNotificationPermission,
  useNotificationPermissionRequest,
} from '@/features/events/use-notification-permission';
import { useDeviceTimeZone, useNow, useServices } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { Banner, ListRow, OptionSheet } from '@/shared/ui';

type Props = { fields: EventFields; isImported: boolean; onChange: (reminderMinutes: ReminderMinutes | null) => void };

export function ReminderRow({ fields, isImported, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOnDate } = useFormatters();
  const { device } = useServices();
  const timeZone = useDeviceTimeZone();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { reminderMinutes } = fields;
  const isOff = useNotificationPermission() === 'denied' && reminderMinutes !== null;
  useNotificationPermissionRequest(reminderMinutes !== null);

  const formatOffset = (minutes: ReminderMinutes | null): string => t(`events.reminder.offsets.${minutes ?? 'none'}`);
  const formatFireAt = (minutes: ReminderMinutes): string =>
    formatTimeOnDate(computeFireAt(fields, minutes, timeZone), timeZone, getDateSpan(fields, timeZone).firstDate);

  function getSubtitle(): string | undefined {
    if (reminderMinutes === null) return isImported ? t('events.reminder.sentByGoogle') : undefined;
    if (isOff) return formatOffset(reminderMinutes);
    if (computeFireAt(fields, reminderMinutes, timeZone) <= now) return t('events.reminder.hasPassed');
    return fields.allDay ? formatFireAt(reminderMinutes) : undefined;
  }

  return (
    <>
      <ListRow
        title={t('events.reminder.title')}
        subtitle={getSubtitle()}
        value={isOff ? t('events.reminder.off') : formatOffset(reminderMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isOff && (
        <View style={styles.banner}>
          <Banner
            icon={NotificationsOffIcon}
            message={t('events.reminder.permissionDenied')}
            actions={[{ label: t('common.openSettings'), onPress: () => void device.openSystemSettings() }]}
          />
        </View>
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('events.reminder.title')}
          options={[null, ...REMINDER_MINUTES].map((minutes) => ({
            value: minutes,
            label: formatOffset(minutes),
            selectedDetail: minutes === null ? undefined : formatFireAt(minutes),
          }))}
          value={reminderMinutes}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 12 },
});
