import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Station } from '@/domain/trains';
import type { ColorToken } from '@/shared/theme';
import { Text } from '@/shared/ui';

export function StationNames({ from, to, color }: { from: Station; to: Station; color: ColorToken }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color={color}>
        {from.name}
      </Text>
      <Text variant="caption" color={color} align="right">
        {to.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
});
