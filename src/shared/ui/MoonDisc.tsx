import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/shared/theme';

type Props = {
  size: number;
  /** 0 at new moon and 1 at full moon. */
  illuminatedFraction: number;
  isWaxing: boolean;
  /** The observer's latitude. The disc is mirrored in the southern hemisphere. */
  latitude: number;
  /** Draws the disc in greys, for the month grid. */
  isMuted?: boolean;
};

export function MoonDisc({ size, illuminatedFraction, isWaxing, latitude, isMuted }: Props): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - Math.max(1, size / 24);
  const isRightLimbLit = latitude < 0 ? !isWaxing : isWaxing;

  // The lit area lies between the limb, a semicircle, and the terminator, a semi-ellipse.
  const terminatorRadius = radius * Math.abs(1 - 2 * illuminatedFraction);
  const limbSweep = isRightLimbLit ? 1 : 0;
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep;
  const litPath = [
    `M${center} ${center - radius}`,
    `A${radius} ${radius} 0 0 ${limbSweep} ${center} ${center + radius}`,
    `A${terminatorRadius.toFixed(2)} ${radius} 0 0 ${terminatorSweep} ${center} ${center - radius}`,
  ].join('');

  return (
    <Svg width={size} height={size}>
      <Circle cx={center} cy={center} r={center} fill={isMuted ? colors.moonGlyphShadow : colors.moonShadow} />
      <Path testID="moon-lit-area" d={litPath} fill={isMuted ? colors.moonGlyphIlluminated : colors.moonIlluminated} />
    </Svg>
  );
}
