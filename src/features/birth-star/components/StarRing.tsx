import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { listIntegers } from '@/domain/arrays';
import { useColors } from '@/shared/theme';
import { CompactView } from '@/shared/ui';

type Props = PropsWithChildren<{
  size: number;
  nakshatraIndex: number;
  moonSignIndices: readonly number[];
  /** `null` omits the Moon. */
  siderealMoonLongitude: number | null;
}>;

/** Lengths are in the units of the view box, whose origin is the centre of the ring. */
type Band = { partCount: number; radius: number; width: number };

const VIEW_BOX = '-120 -120 240 240';
const STAR_BAND: Band = { partCount: 27, radius: 109, width: 16 };
const SIGN_BAND: Band = { partCount: 12, radius: 93, width: 5 };
const SELECTED_STAR_WIDTH = 21;
const MOON_RADIUS = 6.5;
const HALF_GAP_DEGREES = 0.9;

/** Longitude 0° is at the top and increases clockwise. */
function getPoint(longitude: number, radius: number): { x: number; y: number } {
  const radians = (longitude * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the path of the parts of a band with the 1-based `indices`. */
function buildArcs({ partCount, radius }: Band, indices: readonly number[]): string {
  return indices
    .map((index) => {
      const start = getPoint(((index - 1) * 360) / partCount + HALF_GAP_DEGREES, radius);
      const end = getPoint((index * 360) / partCount - HALF_GAP_DEGREES, radius);
      return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
    })
    .join('');
}

/** The 27 nakshatras around the 12 signs, with the Moon at its longitude and `children` in the centre. */
export function StarRing({
  size,
  nakshatraIndex,
  moonSignIndices,
  siderealMoonLongitude,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const moon = siderealMoonLongitude === null ? null : getPoint(siderealMoonLongitude, STAR_BAND.radius);

  return (
    <CompactView style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} fill="none" style={StyleSheet.absoluteFill}>
        {[STAR_BAND, SIGN_BAND].map((band) => (
          <Path
            key={band.partCount}
            d={buildArcs(band, listIntegers(1, band.partCount))}
            stroke={colors.onHero}
            strokeOpacity={0.15}
            strokeWidth={band.width}
          />
        ))}
        <Path d={buildArcs(STAR_BAND, [nakshatraIndex])} stroke={colors.sun} strokeWidth={SELECTED_STAR_WIDTH} />
        <Path d={buildArcs(SIGN_BAND, moonSignIndices)} stroke={colors.moon} strokeWidth={SIGN_BAND.width} />
        {moon && (
          <Circle
            testID="ring-moon"
            cx={moon.x}
            cy={moon.y}
            r={MOON_RADIUS}
            fill={colors.moonIlluminated}
            stroke={colors.heroBackground}
            strokeWidth={2}
          />
        )}
      </Svg>
      {children}
    </CompactView>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
