import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { type AltitudeSample, computeSkyDay, computeSkyPosition, type SkyBody, toRadians } from '@/domain/almanac';
import { containsInstant } from '@/domain/time';
import { getElapsedFraction, type Point } from '@/features/almanac/chart-geometry';
import type { DayProps } from '@/features/almanac/day-props';
import { useNow } from '@/platform';
import { useColors } from '@/shared/theme';
import { useLayoutWidth } from '@/shared/ui';

import { BodyMarker } from './BodyMarker';
import { HourAxis } from './HourAxis';

/** Room for a marker at the edge of the plot. */
const INSET = 12;
const HORIZON_Y = 88;
const HEIGHT = 116;

/** The part below the horizon is drawn at a smaller scale. */
const HEIGHT_ABOVE_HORIZON = HORIZON_Y - INSET;
const HEIGHT_BELOW_HORIZON = 22;

const MAX_MOON_DECLINATION = 29;
const DRAWING_ORDER: SkyBody[] = ['moon', 'sun'];

/**
 * The Sun and Moon over the civil day. A body's height is the sine of its altitude, as in a side view of the sky.
 * The scale depends only on the place, so days are comparable.
 */
export function SkyChart({ date, place }: DayProps): ReactElement {
  const colors = useColors();
  const now = useNow();
  const [width, onLayout] = useLayoutWidth();
  const { civilDay, altitudeCurves } = computeSkyDay(date, place);
  const maxAltitude = Math.min(90, 90 - Math.abs(place.lat) + MAX_MOON_DECLINATION);

  function toPoint({ instant, altitude }: AltitudeSample): Point {
    const heightFraction = Math.sin(toRadians(altitude)) / Math.sin(toRadians(maxAltitude));
    const scaleHeight = altitude > 0 ? HEIGHT_ABOVE_HORIZON : HEIGHT_BELOW_HORIZON;
    return {
      x: INSET + getElapsedFraction(civilDay, instant) * width,
      y: HORIZON_Y - heightFraction * scaleHeight,
    };
  }

  function renderMarker(body: SkyBody): ReactElement {
    const { altitude } = computeSkyPosition(body, now, place);
    return <BodyMarker key={body} body={body} center={toPoint({ instant: now, altitude })} isUp={altitude > 0} />;
  }

  return (
    <View testID="sky-chart" onLayout={onLayout}>
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width="100%" height={HEIGHT}>
            {DRAWING_ORDER.map((body) => (
              <AltitudeCurve key={body} color={colors[body]} points={altitudeCurves[body].map(toPoint)} />
            ))}
            <Path d={`M${INSET} ${HORIZON_Y}h${width}`} stroke={colors.borderStrong} />
            {containsInstant(civilDay, now) && DRAWING_ORDER.map(renderMarker)}
          </Svg>
        )}
      </View>
      <HourAxis date={date} place={place} />
    </View>
  );
}

/** A solid, filled curve above the horizon and a dotted one below it. */
function AltitudeCurve({ color, points }: { color: string; points: Point[] }): ReactElement {
  const clipId = useId();
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width="100%" height={HORIZON_Y} />
        </ClipPath>
      </Defs>
      <Path d={linePath} fill="none" stroke={color} strokeOpacity={0.6} strokeDasharray="2 4" />
      <G clipPath={`url(#${clipId})`}>
        <Path d={`${linePath}V${HEIGHT}H${INSET}Z`} fill={color} fillOpacity={0.14} />
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </G>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, marginHorizontal: -INSET },
});
