import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/shared/theme';

type Props = Omit<PressableProps, 'style'> & { accessibilityLabel: string; style?: StyleProp<ViewStyle> };

/** The base of every control: a labelled target of at least 44 × 44 with a pressed state. */
export function Touchable({ role = 'button', accessibilityLabel, style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
