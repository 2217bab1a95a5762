import ArrowDownIcon from '@material-symbols/svg-400/rounded/keyboard_arrow_down.svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '@/shared/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** What pressing does. A screen reader announces it before `value`. */
  actionLabel: string;
  value: string;
  variant?: TextVariant;
  onPress: () => void;
};

/** A heading that opens a picker for its value. */
export function DropdownButton({ actionLabel, value, variant = 'heading', onPress }: Props): ReactElement {
  return (
    <Touchable accessibilityLabel={`${actionLabel}, ${value}`} onPress={() => onPress()} style={styles.button}>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Icon source={ArrowDownIcon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
});
