import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { normalizeDigits } from '@/domain/text';
import { buildTime, parseTime } from '@/domain/time';
import { type TimePickerProps, useServices } from '@/platform';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Sheet, Text, TextInput, Touchable } from '@/shared/ui';

const PERIODS = ['AM', 'PM'] as const;
type Period = (typeof PERIODS)[number];

function parseField(text: string, maxValue: number): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) && Number(digits) <= maxValue ? Number(digits) : null;
}

/** An hour outside 1-12 is already a 24-hour value. */
function applyPeriod(hour: number, period: Period): number {
  if (hour === 0 || hour > 12) return hour;
  return (hour % 12) + (period === 'PM' ? 12 : 0);
}

/** Stands in for the phone's picker, in the layout of Android's keyboard mode. */
export function FakeTimePicker({ title, initialTime, onApply, onClose }: TimePickerProps): ReactElement {
  const styles = useStyles();
  const uses24HourClock = useServices().device.uses24HourClock();
  const initialHour = parseTime(initialTime).hour;
  const [hourText, setHourText] = useState(String(uses24HourClock ? initialHour : initialHour % 12 || 12));
  const [minuteText, setMinuteText] = useState(initialTime.slice(3));
  const [period, setPeriod] = useState<Period>(initialHour < 12 ? 'AM' : 'PM');
  const hour = parseField(hourText, 23);
  const minute = parseField(minuteText, 59);
  const time =
    hour === null || minute === null ? null : buildTime(uses24HourClock ? hour : applyPeriod(hour, period), minute);
  const fieldProps = {
    variant: 'display',
    weight: 'semibold',
    inputMode: 'numeric',
    maxLength: 2,
    selectTextOnFocus: true,
  } as const;

  return (
    <Sheet
      title={title}
      isApplyDisabled={time === null}
      onApply={() => time !== null && onApply(time)}
      onClose={onClose}
    >
      <View style={styles.row}>
        <TextInput
          {...fieldProps}
          aria-label="Hour"
          value={hourText}
          onChangeText={setHourText}
          style={[styles.field, hour === null && styles.invalidField]}
        />
        <Text variant="display">:</Text>
        <TextInput
          {...fieldProps}
          aria-label="Minute"
          value={minuteText}
          onChangeText={setMinuteText}
          style={[styles.field, minute === null && styles.invalidField]}
        />
        {!uses24HourClock && (
          <View role="radiogroup" style={styles.periods}>
            {PERIODS.map((option) => (
              <Touchable
                key={option}
                role="radio"
                accessibilityLabel={option}
                aria-checked={option === period}
                onPress={() => setPeriod(option)}
                style={[styles.period, option === period && styles.selectedPeriod]}
              >
                <Text weight="semibold" color={option === period ? 'onAccent' : 'textMuted'}>
                  {option}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 28, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  field: { width: 92, height: 88, textAlign: 'center', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  invalidField: { backgroundColor: colors.dangerBackground },
  periods: { marginLeft: 4, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  period: { paddingHorizontal: 16 },
  selectedPeriod: { backgroundColor: colors.accent },
}));
