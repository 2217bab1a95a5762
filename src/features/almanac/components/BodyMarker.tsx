import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { SkyBody } from '@/domain/almanac';
import type { Point } from '@/features/almanac/chart-geometry';
import { useColors } from '@/shared/theme';

type Props = { body: SkyBody; center: Point; isUp: boolean };

/** The current position of the Sun or Moon in a chart: a disc with a halo above the horizon, and a ring below it. */
export function BodyMarker({ body, center: { x, y }, isUp }: Props): ReactElement {
  const colors = useColors();
  return (
    <>
      {isUp && <Circle cx={x} cy={y} r={12} fill={colors[body]} fillOpacity={0.25} />}
      <Circle
        testID={`${body}-marker`}
        cx={x}
        cy={y}
        r={isUp ? 6 : 4}
        fill={isUp ? colors[body] : colors.surface}
        stroke={colors[body]}
        strokeWidth={2}
      />
    </>
  );
}
