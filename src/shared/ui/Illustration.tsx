import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { type Tone, TONES, useColors } from '@/shared/theme';

import { Icon, type IconSource } from './Icon';

type Props = { icon: IconSource; tone: Tone };

/** A subject under a dome of sky, with the Sun on the horizon and a crescent Moon. */
export function Illustration({ icon, tone }: Props): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={176} height={104}>
        <Path d="M30.3 96a62 62 0 1 1 115.4 0z" fill={colors[TONES[tone].background]} />
        <Path d="M133 96a16 16 0 0 1 32 0z" fill={colors.sun} />
        <Path
          d="M149 74v-5M133.5 80.5l-3.5-3.5M164.5 80.5l3.5-3.5"
          stroke={colors.sun}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path d="M24 14a11 11 0 1 0 12 14a9 9 0 0 1-12-14z" fill={colors.moon} />
        <Circle cx={10} cy={50} r={2} fill={colors.moon} />
        <Circle cx={48} cy={8} r={1.5} fill={colors.moon} />
        <Path d="M4 96h8M20 96h152" stroke={colors.borderStrong} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <View style={styles.subject}>
        <Icon source={icon} size={56} color={TONES[tone].foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  subject: { position: 'absolute', left: 60, top: 32 },
});
