import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES, useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';

type Props = { tone: Tone; title: string; caption: string };

/** A tara or a chandrashtama, with its time. */
export function FactorTile({ tone, title, caption }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View accessible aria-label={`${title}, ${caption}`} style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="semibold" color={foreground}>
        {title}
      </Text>
      <Text variant="small" color={foreground}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 8, borderRadius: 8 },
});
