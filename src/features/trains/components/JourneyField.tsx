import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/shared/ui';

type Props = {
  label: string;
  value: string;
  /** Muted text after the value, such as a station code. */
  suffix?: string;
  isPlaceholder?: boolean;
  onPress: () => void;
  /** A control at the end of the row. */
  trailing?: ReactNode;
};

/** A row of the journey form that opens a picker. */
export function JourneyField({ label, value, suffix, isPlaceholder, onPress, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable accessibilityLabel={`${label}, ${value}`} onPress={onPress} style={styles.field}>
        <Text color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text weight={isPlaceholder ? 'medium' : 'semibold'} color={isPlaceholder ? 'accent' : 'text'}>
          {value}
          {suffix !== undefined && <Text variant="caption" weight="semibold" color="textMuted">{`  ${suffix}`}</Text>}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyph of a trailing button with the card's padding.
  row: { marginRight: -10, flexDirection: 'row', alignItems: 'center' },
  field: {
    flex: 1,
    minHeight: 50,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: 8,
  },
  label: { minWidth: 56 },
});
