import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DaySegment, getSegmentQuality } from '@/domain/almanac';
import { getSegmentColors } from '@/features/almanac/colors';
import { useColors } from '@/shared/theme';
import { Badge, Text, Touchable } from '@/shared/ui';

type Props = { segment: DaySegment; timeRange: string; isCurrent: boolean; onPress: () => void };

/** Rahu Kalam overrides its choghadiya, which is then named without a rating. */
function useSegmentLabels(segment: DaySegment): { kalamLabel: string | null; choghadiyaLabel: string } {
  const { t } = useTranslation();
  const name = t(`almanac.choghadiya.${segment.choghadiya}`);
  if (segment.inauspicious) {
    return { kalamLabel: t('almanac.segments.avoid', { name: t('names.terms.rahuKalam') }), choghadiyaLabel: name };
  }
  return {
    kalamLabel: segment.kalam && t(`names.terms.${segment.kalam}`),
    choghadiyaLabel: t(`almanac.segments.${getSegmentQuality(segment)}`, { name }),
  };
}

export function SegmentRow({ segment, timeRange, isCurrent, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { kalamLabel, choghadiyaLabel } = useSegmentLabels(segment);
  const { foreground, background } = getSegmentColors(segment);
  const labelParts = [
    t('almanac.segments.segment', { index: segment.index }),
    timeRange,
    kalamLabel,
    choghadiyaLabel,
    isCurrent && t('almanac.segments.now'),
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <Text variant="caption" color={foreground} isTabular>
        {segment.index}
      </Text>
      <View style={styles.content}>
        <View style={styles.period}>
          <Text variant="caption" color={foreground} isTabular>
            {timeRange}
          </Text>
          {kalamLabel !== null && (
            <Text variant="caption" weight="semibold" color={foreground}>
              {kalamLabel}
            </Text>
          )}
        </View>
        {isCurrent && <Badge label={t('almanac.segments.now')} tone="inverse" size="small" />}
        <Text variant="caption" color={foreground} align="right" style={styles.choghadiya}>
          {choghadiyaLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: 8,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
  period: { flexShrink: 1 },
  choghadiya: { flexGrow: 1 },
});
