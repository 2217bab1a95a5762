import { fireEvent, screen } from '@testing-library/react-native';

import { IosTimePicker } from '@/app/time-picker/IosTimePicker';
import { pressControl } from '@tests/support/interactions';

import { renderPicker } from './render-picker';

const getNativePicker = () => screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0];

function selectTime(time: string) {
  const nativeEvent = { timestamp: Date.parse(`2000-01-15T${time}Z`), utcOffset: 0 };
  return fireEvent(getNativePicker(), 'change', { nativeEvent });
}

test('shows the initial time, in UTC', async () => {
  await renderPicker(IosTimePicker);
  expect(getNativePicker().props).toMatchObject({
    mode: 'time',
    date: Date.parse('2000-01-15T18:30Z'),
    timeZoneName: 'UTC',
  });
});

test('Apply reports only the last selected time and closes', async () => {
  const { onApply, onClose } = await renderPicker(IosTimePicker);
  await selectTime('19:30');
  await selectTime('23:59');
  await pressControl('Apply');
  expect(onApply.mock.calls).toEqual([['23:59']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Cancel closes without applying', async () => {
  const { onApply, onClose } = await renderPicker(IosTimePicker);
  await selectTime('19:30');
  await pressControl('Cancel');
  expect(onApply).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
