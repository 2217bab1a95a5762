import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimelineRow } from '@/domain/trains';
import { formatStopTime } from '@/features/trains/train-text';
import { Badge, CompactView, Text } from '@/shared/ui';

import { DayOffsetSuffix } from './DayOffsetSuffix';
import { TimelineSegment } from './TimelineSegment';

export function StopColumnTitles(): ReactElement {
  const { t } = useTranslation();

  return (
    <CompactView aria-hidden style={styles.row}>
      <Text variant="small" color="textMuted" style={styles.stationColumn}>
        {t('trains.timetable.station')}
      </Text>
      <Text variant="small" color="textMuted" align="right" style={styles.timeColumn}>
        {t('trains.timetable.arrives')}
      </Text>
      <Text variant="small" color="textMuted" align="right" style={styles.timeColumn}>
        {t('trains.timetable.departs')}
      </Text>
    </CompactView>
  );
}

function StopTimes({ row: { stop, dayOffset } }: { row: TimelineRow }): ReactElement {
  return (
    <CompactView style={styles.times}>
      <Text isTabular align="right" style={styles.timeColumn}>
        {stop.arrival?.time ?? '—'}
      </Text>
      <Text isTabular weight="semibold" align="right" style={styles.timeColumn}>
        {stop.departure?.time ?? '—'}
        {stop.departure && <DayOffsetSuffix dayOffset={stop.departure.dayOffset - dayOffset} />}
      </Text>
    </CompactView>
  );
}

export function StopRow({ row }: { row: TimelineRow }): ReactElement {
  const { t } = useTranslation();
  const { station, arrival, departure, distanceKm, platform } = row.stop;
  const details = [
    station.code,
    distanceKm !== null && t('trains.timetable.distance', { distance: Math.round(distanceKm) }),
    platform !== null && t('trains.timetable.platform', { platform }),
  ].filter(Boolean);
  const labelParts = [
    station.name,
    arrival && `${t('trains.timetable.arrives')} ${formatStopTime(t, arrival)}`,
    departure && `${t('trains.timetable.departs')} ${formatStopTime(t, departure)}`,
    ...details,
  ].filter(Boolean);

  return (
    <View>
      {row.startsNewDay && (
        <View style={styles.row}>
          <TimelineSegment />
          <Badge tone="moon" label={t('trains.timetable.day', { day: row.dayOffset + 1 })} />
        </View>
      )}
      <View accessible role="group" aria-label={labelParts.join(', ')} style={styles.row}>
        <TimelineSegment hasMarker isOrigin={row.isOrigin} isTerminus={row.isTerminus} />
        <View style={styles.stop}>
          <View style={styles.nameAndTimes}>
            <Text weight="semibold">{station.name}</Text>
            <StopTimes row={row} />
          </View>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stationColumn: { flex: 1 },
  stop: { flex: 1, paddingVertical: 10 },
  nameAndTimes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  times: { marginLeft: 'auto', flexDirection: 'row' },
  timeColumn: { minWidth: 54, marginLeft: 8, flexShrink: 0 },
});
