import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/shared/theme';

/** The app's mark: a half sun on a horizon line. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.heroBackground} />
      <Path d="M28 60a20 20 0 0 1 40 0z" fill={colors.sun} />
      <Path d="M48 32v-7M28.2 40.2l-5-5M67.8 40.2l5-5" stroke={colors.sun} strokeWidth={4} strokeLinecap="round" />
      <Path d="M18 67h60" stroke={colors.moonIlluminated} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
