import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listWeekdays } from '@/domain/time';
import { Text } from '@/shared/ui';
import { useSetting } from '@/stores';

/** The week's initials, struck through on days without service. Its parent gives screen readers the same in words. */
export function RunningDays({ runningDays }: { runningDays: number[] }): ReactElement | null {
  const { t } = useTranslation();
  const weekdays = listWeekdays(useSetting('weekStart'));
  if (runningDays.length === 0) return null;

  return (
    <View aria-hidden style={styles.week}>
      {weekdays.map((weekday) => {
        const isRunning = runningDays.includes(weekday);
        return (
          <Text
            key={weekday}
            variant="small"
            weight={isRunning ? 'semibold' : 'regular'}
            color={isRunning ? 'accent' : 'textMuted'}
            style={!isRunning && styles.notRunning}
          >
            {t(`dates.weekdaysNarrow.${weekday}`)}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  notRunning: { textDecorationLine: 'line-through' },
});
