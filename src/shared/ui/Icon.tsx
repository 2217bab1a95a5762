import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { type ColorToken, useColors } from '@/shared/theme';

/** A component imported from `@material-symbols/svg-400/rounded/<name>.svg`. */
export type IconSource = ComponentType<SvgProps>;

type Props = { source: IconSource; size?: number; color?: ColorToken };

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ source: Source, size = 24, color = 'text' }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source width={size} height={size} fill={colors[color]} />
    </View>
  );
}
