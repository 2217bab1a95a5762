import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES, useColors } from '@/shared/theme';

import { Icon, type IconSource } from './Icon';

type Props = { icon: IconSource; tone: Tone };

export function IconCircle({ icon, tone }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon source={icon} size={22} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
