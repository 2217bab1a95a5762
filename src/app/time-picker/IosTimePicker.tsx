import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TimePickerProps } from '@/platform';
import { useTheme } from '@/shared/theme';
import { Sheet } from '@/shared/ui';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-date';

export function IosTimePicker({ title, initialTime, onApply, onClose }: TimePickerProps): ReactElement {
  const { colorScheme } = useTheme();
  const [time, setTime] = useState(initialTime);

  return (
    <Sheet title={title} onApply={() => onApply(time)} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={toPickerDate(time)}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={colorScheme}
        onValueChange={(_, date) => setTime(fromPickerDate(date))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
