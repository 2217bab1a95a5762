import { expect } from '@playwright/test';

import { launchPreview } from './support/preview-app';
import { test } from './support/test';

test('a new user picks Chennai and reads its almanac, also after a restart', async ({ page }) => {
  const { getControl, pressControl, openTab } = await launchPreview(page, { isFreshInstall: true });
  await expect(page.getByText('Welcome to Udaya')).toBeVisible();
  await expect(page.getByText('January 2027')).toBeVisible();

  await pressControl('Choose a city');
  await page.getByRole('searchbox').pressSequentially('madras');
  await pressControl('Chennai, Chennai, Tamil Nadu');
  await pressControl('Done');
  await openTab('almanac');

  await expect(getControl('Chennai, Change place')).toBeVisible();
  await expect(page.getByText(/^6:35\sAM$/)).toBeVisible();
  await expect(page.getByText('Day segments')).toBeVisible();

  await page.reload();
  await openTab('almanac');
  await expect(getControl('Chennai, Change place')).toBeVisible();
});
