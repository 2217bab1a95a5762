import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type IsoDate, parseDate } from '@/domain/time';
import { type ColorToken, createThemedStyles } from '@/shared/theme';
import { Text } from '@/shared/ui/Text';

type Props = { date: IsoDate; color: ColorToken; isHighlighted: boolean };

/** The day of the month in a grid cell, on an accent disc when highlighted. */
export function DayNumber({ date, color, isHighlighted }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isHighlighted && styles.highlighted]}>
      <Text
        variant="heading"
        language="en"
        weight={color === 'textMuted' ? 'regular' : 'semibold'}
        color={isHighlighted ? 'onAccent' : color}
      >
        {parseDate(date).day}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 32,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlighted: { backgroundColor: colors.accent },
}));
