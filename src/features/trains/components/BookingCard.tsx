import TrainIcon from '@material-symbols/svg-400/rounded/train.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDaysBetween } from '@/domain/time';
import type { Booking, JourneyTimes } from '@/domain/trains';
import { formatClass } from '@/features/trains/booking-text';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { CompactView, DetailRow, Icon, RowCard, Text } from '@/shared/ui';

import { DayOffsetSuffix } from './DayOffsetSuffix';
import { StationNames } from './StationNames';
import { TrainName } from './TrainName';

type Props = { booking: Booking; times: JourneyTimes | null };

function BookingRoute({ booking, times }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.route}>
      <TrainName number={booking.trainNumber} name={booking.trainName} />
      <CompactView style={styles.codes}>
        <Text variant="title">{booking.from.code}</Text>
        <View style={styles.line} />
        <Icon source={TrainIcon} color="accent" />
        <View style={styles.line} />
        <Text variant="title">{booking.to.code}</Text>
      </CompactView>
      <StationNames from={booking.from} to={booking.to} color="textMuted" />
      {times && (
        <View style={styles.times}>
          <Text weight="semibold" isTabular>
            {times.departureTime}
          </Text>
          <Text weight="semibold" isTabular>
            {times.arrivalTime}
            <DayOffsetSuffix dayOffset={countDaysBetween(booking.journeyDate, times.arrivalDate)} />
          </Text>
        </View>
      )}
    </View>
  );
}

export function BookingCard({ booking, times }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { journeyDate, classCode, isChartPrepared } = booking;

  return (
    <RowCard>
      <BookingRoute booking={booking} times={times} />
      <DetailRow label={t('trains.date')} value={formatDate(journeyDate, 'weekdayYear')} />
      {classCode !== null && <DetailRow label={t('trains.pnr.class')} value={formatClass(t, classCode)} />}
      {isChartPrepared !== null && (
        <DetailRow
          label={t('trains.pnr.chart')}
          value={t(isChartPrepared ? 'trains.pnr.chartPrepared' : 'trains.pnr.chartNotPrepared')}
        />
      )}
    </RowCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  route: { paddingVertical: 14 },
  codes: { marginTop: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));
