import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import { AndroidTimePicker } from '@/app/time-picker/AndroidTimePicker';

import { renderPicker } from './render-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
const getDialogOptions = () => open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens the dialog at the initial time, in UTC', async () => {
  await renderPicker(AndroidTimePicker);
  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: new Date('2000-01-15T18:30Z'), timeZoneName: 'UTC' });
});

test("follows the device's 24-hour setting", async () => {
  await renderPicker(AndroidTimePicker);
  expect(getDialogOptions().is24Hour).toBe(true);
});

test("labels the buttons in the app's language", async () => {
  await renderPicker(AndroidTimePicker);
  expect(getDialogOptions()).toMatchObject({ positiveButton: { label: 'Apply' }, negativeButton: { label: 'Cancel' } });
});

test('applies the picked time and closes', async () => {
  const { onApply, onClose } = await renderPicker(AndroidTimePicker);
  getDialogOptions().onValueChange({}, new Date('2000-01-15T00:05Z'));
  expect(onApply).toHaveBeenCalledWith('00:05');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])('closes without applying after %s', async (callbackName) => {
  const { onApply, onClose } = await renderPicker(AndroidTimePicker);
  getDialogOptions()[callbackName]();
  expect(onApply).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when its props change', async () => {
  const { setInitialTime } = await renderPicker(AndroidTimePicker);
  await setInitialTime('19:00');
  expect(open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog when it is unmounted', async () => {
  await renderPicker(AndroidTimePicker);
  await screen.unmount();
  expect(dismiss).toHaveBeenCalledWith('time');
});
