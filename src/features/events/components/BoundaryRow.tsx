import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBoundaryDate, type ScheduleBoundary, setBoundaryDate, setBoundaryTime } from '@/domain/event-editing';
import type { EventSchedule } from '@/domain/events';
import { clampDate, parseDate, toLocalTime } from '@/domain/time';
import { useDeviceTimeZone, useServices, useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { Chip, DateSheet, FieldError, Text } from '@/shared/ui';

type Picker = 'date' | 'time';

type Props = {
  boundary: ScheduleBoundary;
  schedule: EventSchedule;
  error: string | undefined;
  onChange: (schedule: EventSchedule) => void;
};

/** The start or the end of an event: a date chip, and a time chip unless the event lasts all day. */
export function BoundaryRow({ boundary, schedule, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { TimePicker } = useServices();
  const timeZone = useDeviceTimeZone();
  const today = useToday();
  const [activePicker, setActivePicker] = useState<Picker | null>(null);
  const date = getBoundaryDate(schedule, boundary, timeZone);
  const isCurrentYear = parseDate(date).year === parseDate(today).year;

  function renderChip(picker: Picker, label: string): ReactElement {
    return (
      <Chip
        tone={error === undefined ? 'raised' : 'danger'}
        label={label}
        accessibilityLabel={`${t(`events.editor.${boundary}.${picker}`)}, ${label}`}
        onPress={() => setActivePicker(picker)}
      />
    );
  }

  return (
    <View style={error !== undefined && styles.invalid}>
      <View style={styles.row}>
        <Text weight="medium">{t(`events.editor.${boundary}.label`)}</Text>
        <View style={styles.chips}>
          {renderChip('date', formatDate(date, isCurrentYear ? 'weekday' : 'weekdayYear'))}
          {!schedule.allDay && renderChip('time', formatTime(schedule[boundary], timeZone))}
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
      {activePicker === 'date' && (
        <DateSheet
          title={t(`events.editor.${boundary}.date`)}
          date={clampDate(date)}
          onApply={(nextDate) => onChange(setBoundaryDate(schedule, boundary, nextDate, timeZone))}
          onClose={() => setActivePicker(null)}
        />
      )}
      {activePicker === 'time' && !schedule.allDay && (
        <TimePicker
          title={t(`events.editor.${boundary}.time`)}
          initialTime={toLocalTime(schedule[boundary], timeZone)}
          onApply={(time) => onChange(setBoundaryTime(schedule, boundary, time, timeZone))}
          onClose={() => setActivePicker(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  // The 44 px touch targets overlap the row's padding instead of adding to its height.
  chips: { flexShrink: 1, marginVertical: -8, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  invalid: { paddingBottom: 12 },
});
