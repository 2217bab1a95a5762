import { seedSampleClockCities } from '@dev/sample-data/world-clock';
import { dragHorizontally } from '@e2e/support/gestures';

import { captureScreen } from './capture';

const seeds = [seedSampleClockCities];

captureScreen('world-clock', { isMainScreen: true, seeds }, ({ openFromMore }) => openFromMore('worldClock'));
captureScreen('world-clock-empty', {}, ({ openFromMore }) => openFromMore('worldClock'));

captureScreen('world-clock-preview-and-swipe', { seeds }, async ({ page, openFromMore }) => {
  await openFromMore('worldClock');
  await dragHorizontally(page.getByRole('slider').last(), -20);
  await dragHorizontally(page.getByLabel(/^London/), -120);
});

captureScreen('world-clock-editing', { seeds }, async ({ openFromMore, pressControl, t }) => {
  await openFromMore('worldClock');
  await pressControl(t('common.edit'));
  await pressControl(`${t('common.delete')}, Sydney`);
});
