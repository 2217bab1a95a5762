import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/shared/ui';

/** A note on the card above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -4, paddingHorizontal: 16 },
});
