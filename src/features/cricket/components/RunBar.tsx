import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, useColors } from '@/shared/theme';

/** A decorative bar that is filled to `ratio`, from 0 to 1. */
export function RunBar({ ratio, color }: { ratio: number; color: ColorToken }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
