import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TimePickerProps, useServices } from '@/platform';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-date';

/** Opens the system dialog once. The library's component would reopen it, and reset its value, on every render. */
export function AndroidTimePicker({ initialTime, onApply, onClose }: TimePickerProps): null {
  const { t } = useTranslation();
  const { device } = useServices();
  const [initialDate] = useState(() => toPickerDate(initialTime));
  const applyAndClose = useEffectEvent((date: Date) => {
    onApply(fromPickerDate(date));
    onClose();
  });
  const closePicker = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialDate,
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: device.uses24HourClock(),
      positiveButton: { label: t('common.apply') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_, date) => applyAndClose(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [device, initialDate, t]);

  return null;
}
