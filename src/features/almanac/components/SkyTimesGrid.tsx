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
      <View style={styles.label}>
        <Icon source={isRise(event) ? ArrowUpIcon : ArrowDownIcon} size={17} color={getEventColor(event)} />
        <Text variant="caption" color={getEventColor(event)}>
          {label}
        </Text>
      </View>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  cell: { minWidth: '50%', flexShrink: 1 },
  label: { marginLeft: -3, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
