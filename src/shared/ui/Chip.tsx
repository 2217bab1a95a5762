import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from './Badge';
import { Touchable } from './Touchable';

type Props = BadgeProps & {
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function Chip({ onPress, accessibilityLabel, ...badgeProps }: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? badgeProps.label}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingVertical: 6 },
});
