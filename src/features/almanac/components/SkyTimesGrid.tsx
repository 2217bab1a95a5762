import ArrowDownIcon from '@material-symbols/svg-400/rounded/arrow_downward.svg';
import ArrowUpIcon from '@material-symbols/svg-400/rounded/arrow_upward.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRise } from '@/domain/almanac';
import { getEventColor } from '@/features/almanac/colors';
import type { DayProps } from '@/features/almanac/day-props';
import { useSkyTimes } from '@/features/almanac/use-sky-times';
import { Icon, Text } from '@/shared/ui';

/** The four times in two columns, or in one when they do not fit. */
export function SkyTimesGrid({ date, place }: DayProps): ReactElement {
  const times = useSkyTimes(date, place);
  return (
    <View style={styles.grid}>
      {times.map(({ event, label, value }) => (
        <View key={event} testID={`${event}-time`} style={styles.cell}>
          <Icon source={isRise(event) ? ArrowUpIcon : ArrowDownIcon} size={22} color={getEventColor(event)} />
          <View style={styles.texts}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="heading" isTabular>
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  cell: { minWidth: '50%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flexShrink: 1 },
});
