import ArrowDownIcon from '@material-symbols/svg-400/rounded/arrow_downward.svg';
import ArrowUpIcon from '@material-symbols/svg-400/rounded/arrow_upward.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRise, SKY_BODIES } from '@/domain/almanac';
import { getEventColor } from '@/features/almanac/colors';
import type { DayProps } from '@/features/almanac/day-props';
import { type SkyTime, useSkyTimes } from '@/features/almanac/use-sky-times';
import { Icon, Text } from '@/shared/ui';

/** A row for each body. Its set moves below its rise when they do not fit. */
export function SkyTimesGrid({ date, place }: DayProps): ReactElement {
  const times = useSkyTimes(date, place);
  return (
    <>
      {SKY_BODIES.map((body) => (
        <View key={body} style={styles.row}>
          {times[body].map((time) => (
            <TimeCell key={time.event} {...time} />
          ))}
        </View>
      ))}
    </>
  );
}

function TimeCell({ event, label, value }: SkyTime): ReactElement {
  return (
    <View testID={`${event}-time`} style={styles.cell}>
      <Icon source={isRise(event) ? ArrowUpIcon : ArrowDownIcon} size={20} color={getEventColor(event)} />
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginLeft: -4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    rowGap: 10,
  },
  cell: { minWidth: '50%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  texts: { flexShrink: 1 },
});
