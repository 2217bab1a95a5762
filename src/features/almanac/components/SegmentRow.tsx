import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DaySegment, getSegmentQuality } from '@/domain/almanac';
import { getSegmentColors } from '@/features/almanac/colors';
import { useColors } from '@/shared/theme';
import { Badge, Text, Touchable } from '@/shared/ui';

type Props = { segment: DaySegment; timeRange: string; isCurrent: boolean; onPress: () => void };

export function SegmentRow({ segment, timeRange, isCurrent, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { foreground, background } = getSegmentColors(segment);
  const kalamName = segment.kalam && t(`names.terms.${segment.kalam}`);
  const kalamLabel = segment.inauspicious ? t('almanac.segments.avoid', { name: kalamName }) : kalamName;
  const choghadiyaName = t(`almanac.choghadiya.${segment.choghadiya}`);
  const choghadiyaLabel = t(`almanac.segments.${getSegmentQuality(segment)}`, { name: choghadiyaName });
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
        <View style={[styles.line, styles.firstLine]}>
          <Text variant="caption" color={foreground} isTabular>
            {timeRange}
          </Text>
          <Text variant="caption" color={foreground}>
            {choghadiyaLabel}
          </Text>
        </View>
        <View style={styles.line}>
          {kalamLabel !== null && (
            <Text variant="caption" weight="semibold" color={foreground}>
              {kalamLabel}
            </Text>
          )}
          {isCurrent && <Badge label={t('almanac.segments.now')} tone="inverse" size="small" />}
        </View>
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
  content: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  firstLine: { justifyContent: 'space-between' },
});
