import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Passenger } from '@/domain/trains';
import { formatBerth, formatStatus } from '@/features/trains/booking-text';
import { Text } from '@/shared/ui';

import { StatusBadge } from './StatusBadge';

type Props = { passenger: Passenger; classCode: string | null };

export function PassengerRow({ passenger: { number, bookingStatus, currentStatus }, classCode }: Props): ReactElement {
  const { t } = useTranslation();
  const currentBerth = currentStatus && formatBerth(t, currentStatus, classCode);
  const bookedBerth = bookingStatus && formatBerth(t, bookingStatus, classCode);

  return (
    <View accessible style={styles.row}>
      <View style={styles.title}>
        <Text weight="semibold">{t('trains.pnr.passenger', { number })}</Text>
        <StatusBadge status={currentStatus} />
      </View>
      {currentBerth !== null && (
        <Text weight="medium" color="accent">
          {currentBerth}
        </Text>
      )}
      {bookingStatus && (
        <Text variant="caption" color="textMuted">
          {t('trains.pnr.bookedAs', { status: formatStatus(t, bookingStatus) })}
          {bookedBerth !== null && bookedBerth !== currentBerth && ` · ${bookedBerth}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
