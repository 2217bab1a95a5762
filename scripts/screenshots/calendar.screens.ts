import { SAMPLE_SEEDS } from '@dev/sample-data';

import { captureScreen } from './capture';

captureScreen('month', { isMainScreen: true, seeds: SAMPLE_SEEDS });
captureScreen('month-list', { seeds: SAMPLE_SEEDS, height: 1500 });
captureScreen('month-without-place', { place: null });
captureScreen('month-lower-bound', { now: '1900-01-10T09:41+05:30' });
captureScreen('month-picker', {}, ({ pressControl, t }) => pressControl(t('dates.chooseMonth')));

captureScreen('month-picker-years', {}, async ({ pressControl, t }) => {
  await pressControl(t('dates.chooseMonth'));
  await pressControl(t('dates.chooseYear'));
  await pressControl('2020–2039', 'radio');
});

captureScreen('date-picker', {}, async ({ page, pressControl, t }) => {
  await page.getByTestId('day-cell-2027-01-14').click();
  await pressControl(t('dates.chooseDate'));
});

captureScreen('date-picker-year-ranges', {}, async ({ page, pressControl, t }) => {
  await page.getByTestId('day-cell-2027-01-14').click();
  await pressControl(t('dates.chooseDate'));
  await pressControl(t('dates.chooseYear'));
});
