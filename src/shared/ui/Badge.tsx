import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, RADIUS, type Tone, TONES, useColors } from '@/shared/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  size?: 'small' | 'medium';
  icon?: IconSource;
  iconColor?: ColorToken;
};

/** A pill that shows a status. `Chip` is its pressable form. */
export function Badge({ label, tone = 'neutral', size = 'medium', icon, iconColor }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.pill, styles[size], { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} size={size === 'small' ? 14 : 17} color={iconColor ?? foreground} />}
      <Text variant={size === 'small' ? 'small' : 'caption'} weight="medium" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: 22, paddingHorizontal: 8 },
  medium: { minHeight: 32, paddingHorizontal: 12, paddingVertical: 4 },
});
