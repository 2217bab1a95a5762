import CheckCircleIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import CircleIcon from '@material-symbols/svg-400/rounded/circle.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/domain/language';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionContent = {
  label: string;
  description?: string;
  /** Shown on the right while the option is selected. */
  selectedDetail?: string;
  /** The language of `label`, when it is not the app's. */
  language?: Language;
};

type Props = OptionContent & { isSelected: boolean; onPress: () => void };

/** One option of a single choice. */
export function OptionRow({ label, description, selectedDetail, language, isSelected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text weight={isSelected ? 'semibold' : 'regular'} color={isSelected ? 'accent' : 'text'} language={language}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {isSelected && selectedDetail !== undefined && (
        <Text weight="semibold" color="accent" align="right" style={styles.detail}>
          {selectedDetail}
        </Text>
      )}
      <Icon
        source={isSelected ? CheckCircleIcon : CircleIcon}
        size={22}
        color={isSelected ? 'accent' : 'borderStrong'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  detail: { maxWidth: '45%' },
});
