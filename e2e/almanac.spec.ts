import { expect } from '@playwright/test';

import { launchPreview } from './support/preview-app';
import { test } from './support/test';

test("goes from a day's sun and moon details to its full almanac", async ({ page }) => {
  const { getControl, pressControl } = await launchPreview(page);

  await pressControl('Friday, 29 January 2027');
  await getControl('Sun and Moon').filter({ hasText: 'No moonrise' }).click();
  await expect(page.getByText('Brahma Muhurta')).toBeVisible();
  await pressControl('Done');
  await pressControl('Full almanac');

  await expect(page.getByText('Fri, 29 Jan 2027')).toBeVisible();
  await expect(getControl('Segment 4')).toContainText('Rahu Kalam');
});
