import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { type DaySegment, SEGMENT_COUNT } from '@/domain/almanac';
import { containsInstant, type Instant, type Interval } from '@/domain/time';
import { getElapsedFraction, type Point } from '@/features/almanac/chart-geometry';
import { getSegmentColors } from '@/features/almanac/colors';
import { useColors } from '@/shared/theme';
import { CompactView, FittedText, Text } from '@/shared/ui';

import { BodyMarker } from './BodyMarker';

type Props = { daylight: Interval; segments: readonly DaySegment[]; now: Instant; rahuKalamRange: string };

const WIDTH = 288;
const HEIGHT = 156;
const CENTER = WIDTH / 2;
const BAND_RADIUS = 104;
const BAND_WIDTH = 30;
const SUN_PATH_RADIUS = 131;
const LABEL_SIZE = 24;
const MAX_RANGE_WIDTH = 160;

/** Half of the gap between two segments, as a fraction of the semicircle. */
const GAP_FRACTION = 0.004;

/** `fraction` is 0 at sunrise, on the left, and 1 at sunset. */
function getArcPoint(fraction: number, radius: number): Point {
  return { x: CENTER - radius * Math.cos(fraction * Math.PI), y: CENTER - radius * Math.sin(fraction * Math.PI) };
}

function buildArcPath(startFraction: number, endFraction: number, radius: number): string {
  const start = getArcPoint(startFraction, radius);
  const end = getArcPoint(endFraction, radius);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

/** The segments along the Sun's arc. Screen readers skip it, because the table has the same facts. */
export function SegmentChart({ daylight, segments, now, rahuKalamRange }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <CompactView aria-hidden style={styles.chart}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={buildArcPath(0, 1, SUN_PATH_RADIUS)} fill="none" stroke={colors.borderStrong} strokeDasharray="2 5" />
        {segments.map((segment) => (
          <SegmentArc key={segment.index} segment={segment} />
        ))}
        <Path d={`M0 ${CENTER + 1}H${WIDTH}`} stroke={colors.borderStrong} />
        {containsInstant(daylight, now) && (
          <BodyMarker body="sun" center={getArcPoint(getElapsedFraction(daylight, now), SUN_PATH_RADIUS)} isUp />
        )}
      </Svg>
      {segments.map((segment) => {
        const { x, y } = getArcPoint((segment.index - 0.5) / SEGMENT_COUNT, BAND_RADIUS);
        return (
          <View key={segment.index} style={[styles.label, { left: x - LABEL_SIZE / 2, top: y - LABEL_SIZE / 2 }]}>
            <Text variant="small" weight="semibold" color={getSegmentColors(segment).foreground}>
              {segment.index}
            </Text>
          </View>
        );
      })}
      <View style={styles.summary}>
        <Text variant="caption" weight="medium" color="danger" align="center">
          {t('names.terms.rahuKalam')}
        </Text>
        <FittedText variant="heading" maxWidth={MAX_RANGE_WIDTH}>
          {rahuKalamRange}
        </FittedText>
      </View>
    </CompactView>
  );
}

function SegmentArc({ segment }: { segment: DaySegment }): ReactElement {
  const colors = useColors();
  const { background, edge } = getSegmentColors(segment);
  const start = (segment.index - 1) / SEGMENT_COUNT + GAP_FRACTION;
  const end = segment.index / SEGMENT_COUNT - GAP_FRACTION;
  return (
    <G fill="none">
      <Path d={buildArcPath(start, end, BAND_RADIUS)} stroke={colors[background]} strokeWidth={BAND_WIDTH} />
      <Path d={buildArcPath(start, end, BAND_RADIUS + BAND_WIDTH / 2)} stroke={colors[edge]} strokeWidth={4} />
    </G>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', marginBottom: -8 },
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { position: 'absolute', left: 0, right: 0, bottom: 16 },
});
