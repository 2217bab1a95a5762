import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildTime, getCivilDay, toInstant } from '@/domain/time';
import { getElapsedFraction } from '@/features/almanac/chart-geometry';
import type { DayProps } from '@/features/almanac/day-props';
import { useFormatters } from '@/shared/i18n';
import { CompactView, Text } from '@/shared/ui';

const LABELLED_HOURS = [6, 12, 18];
const LABEL_WIDTH = 120;

/** Places each label by its instant, which shifts on a day of 23 or 25 hours. */
export function HourAxis({ date, place: { timeZone } }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { formatHour } = useFormatters();
  const civilDay = getCivilDay(date, timeZone);

  return (
    <CompactView style={styles.axis}>
      {LABELLED_HOURS.map((hour) => {
        const fraction = getElapsedFraction(civilDay, toInstant(`${date}T${buildTime(hour, 0)}`, timeZone));
        return (
          <Text
            key={hour}
            variant="small"
            color="textMuted"
            align="center"
            style={[styles.label, { left: `${fraction * 100}%` }]}
          >
            {hour === 12 ? t('almanac.sky.noon') : formatHour(hour)}
          </Text>
        );
      })}
    </CompactView>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
