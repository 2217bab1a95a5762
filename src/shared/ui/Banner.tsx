import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone, TONES, useColors } from '@/shared/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Action = { label: string; onPress: () => void };

type Props = { icon: IconSource; message: string; tone?: Tone; actions?: readonly Action[] };

/** A notice above content. Its actions move below the message when they do not fit beside it. */
export function Banner({ icon, message, tone = 'sun', actions = [] }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.icon}>
        <Icon source={icon} size={20} color={foreground} />
      </View>
      <View style={styles.content}>
        <Text aria-live="polite" variant="caption" color={foreground} style={styles.message}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} accessibilityLabel={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="caption" weight="semibold" color={foreground}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 12, flexDirection: 'row', gap: 10, borderRadius: RADIUS.card },
  icon: { alignSelf: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 8,
  },
  message: { flexGrow: 1, flexBasis: '62%' },
  // The 44 px touch targets overlap the banner's padding instead of adding to its height.
  actions: { flexShrink: 1, marginVertical: -12, flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
  action: { flexShrink: 1, alignItems: 'center' },
});
