import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItem } from '@/domain/arrays';
import { MINUTE_MS } from '@/domain/time';
import type { Timetable } from '@/domain/trains';
import { formatRoute, formatRunningDays } from '@/features/trains/train-text';
import { useFormatters } from '@/shared/i18n';
import { ListRow, RowCard, Text } from '@/shared/ui';

import { RunningDays } from './RunningDays';

export function TimetableSummary({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { name, stops, durationMinutes, runningDays, classCodes } = timetable;
  const route = formatRoute(t, getItem(stops, 0).station, getItem(stops, stops.length - 1).station);

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {durationMinutes === null ? route : `${route} · ${formatDuration(durationMinutes * MINUTE_MS)}`}
        </Text>
      </View>
      <RowCard>
        <ListRow title={formatRunningDays(t, runningDays)} trailing={<RunningDays runningDays={runningDays} />} />
        {classCodes.length > 0 && <ListRow title={t('trains.timetable.classes')} value={classCodes.join(' · ')} />}
      </RowCard>
    </>
  );
}
