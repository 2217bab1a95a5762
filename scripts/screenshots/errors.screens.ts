import type { StandIns } from '@dev/stand-ins';

import { captureScreen } from './capture';

/** Runs in the page before the preview starts, and breaks the storage as soon as the stand-ins exist. */
function failStorageReads(): void {
  Object.defineProperty(window, 'standIns', { set: ({ storage }: StandIns) => storage.setFailure('read') });
}

captureScreen('error-storage', {}, async ({ page, getControl, t }) => {
  await page.addInitScript(failStorageReads);
  await page.reload();
  await getControl(t('common.retry')).waitFor();
});
