import TwilightIcon from '@material-symbols/svg-400/rounded/wb_twilight.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeAlmanacDay, type DaySegment, getRahuKalam } from '@/domain/almanac';
import { containsInstant, type Instant, roundToMinute } from '@/domain/time';
import type { DayProps } from '@/features/almanac/day-props';
import { useDayFormatters } from '@/features/almanac/use-day-formatters';
import { useNow } from '@/platform';
import { Banner } from '@/shared/ui';

import { SegmentChart } from './SegmentChart';
import { SegmentRow } from './SegmentRow';
import { SegmentSheet } from './SegmentSheet';

export function DaySegments({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { formatInterval } = useDayFormatters(date, place);
  const now = useNow();
  const [explainedSegment, setExplainedSegment] = useState<DaySegment | null>(null);
  const { daylight, segments } = computeAlmanacDay(date, place);
  if (daylight === null) return <Banner icon={TwilightIcon} tone="moon" message={t('almanac.segments.none')} />;

  return (
    <>
      <SegmentChart
        daylight={daylight}
        segments={segments}
        now={now}
        rahuKalamRange={formatInterval(getRahuKalam(segments))}
      />
      <View style={styles.table}>
        {segments.map((segment) => (
          <SegmentRow
            key={segment.index}
            segment={segment}
            timeRange={formatInterval(segment)}
            isCurrent={isCurrentSegment(segment, now)}
            onPress={() => setExplainedSegment(segment)}
          />
        ))}
      </View>
      {explainedSegment && (
        <SegmentSheet
          segment={explainedSegment}
          title={formatInterval(explainedSegment)}
          onClose={() => setExplainedSegment(null)}
        />
      )}
    </>
  );
}

/** Compares with the rounded bounds that the row displays. */
function isCurrentSegment({ start, end }: DaySegment, now: Instant): boolean {
  return containsInstant({ start: roundToMinute(start), end: roundToMinute(end) }, now);
}

const styles = StyleSheet.create({
  table: { gap: 3 },
});
