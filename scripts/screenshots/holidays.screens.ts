import { captureScreen } from './capture';

captureScreen('holidays-estimated', { now: '2027-03-10T09:41:00+05:30', height: 1200 });
captureScreen('holidays-observed', {
  now: '2027-07-01T09:41:00+05:30',
  settings: { holidayCountry: 'US' },
  height: 1000,
});
captureScreen('holidays-partly-covered', { now: '2040-01-14T09:41:00+05:30', height: 900 });
captureScreen('holidays-not-covered', { settings: { holidayCountry: 'LK' }, height: 900 });

for (const setting of ['country', 'state'] as const) {
  captureScreen(`holidays-${setting}`, {}, async ({ openFromMore, pressControl, t }) => {
    await openFromMore('settings');
    await pressControl(t(`holidays.${setting}`));
  });
}
