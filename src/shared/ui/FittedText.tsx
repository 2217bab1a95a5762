import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useLayoutWidth } from './use-layout-width';

type Props = ComponentProps<typeof Text> & { maxWidth: number };

const MIN_SCALE = 0.5;

/** Centred text for the inside of a chart. It shrinks to `maxWidth`, and wraps only when MIN_SCALE is not enough. */
export function FittedText({ maxWidth, ...textProps }: Props): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const scale = width > maxWidth ? maxWidth / width : 1;

  return (
    <View style={[styles.frame, { width: maxWidth / MIN_SCALE, transform: [{ scale }] }]}>
      <Text {...textProps} align="center" onLayout={onLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center' },
});
