import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/shared/theme';
import { CompactView } from '@/shared/ui/CompactView';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = {
  values: readonly number[];
  selectedValue: number;
  columnCount: number;
  getLabel: (value: number) => string;
  onSelect: (value: number) => void;
};

export function ChoiceGrid({ values, selectedValue, columnCount, getLabel, onSelect }: Props): ReactElement {
  const styles = useStyles();

  return (
    <CompactView role="radiogroup" style={styles.grid}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <View key={value} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
            <Touchable
              role="radio"
              accessibilityLabel={getLabel(value)}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              <Text
                weight="medium"
                color={isSelected ? 'onAccent' : 'text'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {getLabel(value)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </CompactView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { margin: -3, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 3 },
  choice: { borderRadius: RADIUS.button, backgroundColor: colors.surface },
  selectedChoice: { backgroundColor: colors.accent },
}));
