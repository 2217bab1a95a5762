import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKY_BODIES } from '@/domain/almanac';
import { getEventColor } from '@/features/almanac/colors';
import type { DayProps } from '@/features/almanac/day-props';
import { useSkyNotes } from '@/features/almanac/use-sky-notes';
import { type SkyTime, useSkyTimes } from '@/features/almanac/use-sky-times';
import { Card, Text } from '@/shared/ui';

import { SkyNotes } from './SkyNotes';

/** The four times in one row. The Moon's pair moves below the Sun's when they do not fit. */
export function SkyTimesCard({ date, place }: DayProps): ReactElement {
  const times = useSkyTimes(date, place);
  const notes = useSkyNotes(date, place);

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.pairs]}>
        {SKY_BODIES.map((body) => (
          <View key={body} style={[styles.row, styles.pair]}>
            {times[body].map((time) => (
              <TimeColumn key={time.event} {...time} />
            ))}
          </View>
        ))}
      </View>
      <SkyNotes notes={notes} />
    </Card>
  );
}

function TimeColumn({ event, label, value }: SkyTime): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.column}>
      <Text variant="caption" color={getEventColor(event)} align="center">
        {label}
      </Text>
      <Text weight="semibold" align="center" isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  pairs: { marginHorizontal: -8 },
  pair: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-around' },
  column: { flexShrink: 1 },
});
