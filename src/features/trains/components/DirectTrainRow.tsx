import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DirectTrain } from '@/api/trains';
import { MINUTE_MS } from '@/domain/time';
import type { JourneySearchDraft } from '@/domain/trains';
import { formatRoute, formatRunningDays, formatStopTime } from '@/features/trains/train-text';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { CompactView, Text } from '@/shared/ui';

import { DayOffsetSuffix } from './DayOffsetSuffix';
import { RunningDays } from './RunningDays';
import { StationNames } from './StationNames';
import { TrainRow } from './TrainRow';

/** Names the stations of `train` when they are other stations of the cities in `search`. */
export function DirectTrainRow({ train, search }: { train: DirectTrain; search: JourneySearchDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { from, to, departureTime, arrival, runningDays } = train;
  const duration = useFormatters().formatDuration(train.durationMinutes * MINUTE_MS);
  const servesOtherStation = from.code !== search.from?.code || to.code !== search.to?.code;
  const detailLabels = [
    formatRoute(t, from, to),
    `${t('trains.timetable.departs')} ${departureTime}`,
    `${t('trains.timetable.arrives')} ${formatStopTime(t, arrival)}`,
    duration,
    formatRunningDays(t, runningDays),
  ];

  return (
    <TrainRow train={train} detailLabels={detailLabels}>
      <CompactView style={styles.times}>
        <Text variant="heading" isTabular style={styles.time}>
          {departureTime}
        </Text>
        <View style={styles.line} />
        <Text variant="small" color="textMuted" align="center">
          {duration}
        </Text>
        <View style={styles.line} />
        <Text variant="heading" isTabular style={styles.time}>
          {arrival.time}
          <DayOffsetSuffix dayOffset={arrival.dayOffset} />
        </Text>
      </CompactView>
      {servesOtherStation && <StationNames from={from} to={to} color="sunText" />}
      <RunningDays runningDays={runningDays} />
    </TrainRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  times: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  time: { flexShrink: 0 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
