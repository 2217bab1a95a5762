import { expect } from '@playwright/test';

import { dragHorizontally } from './support/gestures';
import { launchPreview } from './support/preview-app';
import { test } from './support/test';

test('a city is added by search, deleted by swipe and restored by Undo', async ({ page }) => {
  const { openFromMore, pressControl } = await launchPreview(page);
  const tokyoRow = page.getByLabel(/^Tokyo, 1:11\sPM/);
  await openFromMore('worldClock');
  await pressControl('Add a city');
  await page.getByRole('searchbox').fill('tokyo');
  await pressControl('Tokyo');

  await dragHorizontally(tokyoRow, -120);
  await page.getByTestId('delete-Tokyo').click();
  await expect(tokyoRow).toBeHidden();

  await pressControl('Undo');
  await expect(tokyoRow).toBeVisible();
});
