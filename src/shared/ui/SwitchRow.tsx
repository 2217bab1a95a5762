import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_MS, useColors } from '@/shared/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_TRAVEL = 18;

/** A row that is one switch, so the whole row is its touch target. */
export function SwitchRow({ title, subtitle, value, onValueChange, isDisabled }: Props): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text weight="medium" color={isDisabled ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.accent : colors.borderStrong },
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.onHero }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  track: { width: 28 + THUMB_TRAVEL, padding: 2, borderRadius: 14 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  disabled: { opacity: 0.4 },
});
