import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { type TimePickerProps, useServices } from '@/platform';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-date';

/** Opens the system dialog once. The library's component would reopen it, and reset its value, on every render. */
export function AndroidTimePicker({ initialTime, onApply, onClose }: TimePickerProps): null {
  const { device } = useServices();
  const applyAndClose = useEffectEvent((date: Date) => {
    onApply(fromPickerDate(date));
    onClose();
  });
  const closePicker = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(initialTime),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: device.uses24HourClock(),
      onValueChange: (_, date) => applyAndClose(date),
      onDismiss: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [device, initialTime]);

  return null;
}
