import { SAMPLE_SEEDS } from '@dev/sample-data';

import { captureScreen } from './capture';

captureScreen('more', { isMainScreen: true }, ({ openTab }) => openTab('more'));
captureScreen('settings', { isMainScreen: true, seeds: SAMPLE_SEEDS, height: 1400 }, ({ openFromMore }) =>
  openFromMore('settings'),
);
captureScreen('about', { height: 1400 }, ({ openFromMore }) => openFromMore('about'));

captureScreen('settings-language', {}, async ({ openFromMore, pressControl, t }) => {
  await openFromMore('settings');
  await pressControl(t('settings.language'));
});
