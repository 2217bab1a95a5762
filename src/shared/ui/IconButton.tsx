import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/shared/theme';

import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconSource;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({ icon, accessibilityLabel, onPress, color, size = 26, isDisabled }: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon source={icon} size={size} color={isDisabled ? 'borderStrong' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
