import { expect } from '@playwright/test';

import { launchPreview } from './support/preview-app';
import { test } from './support/test';

test('an observance is added to the calendar from its sheet', async ({ page }) => {
  const { pressControl } = await launchPreview(page);

  await pressControl('Purnima');
  await expect(page.getByText('Purnima covers sunrise in Chennai.')).toBeVisible();
  await pressControl('Add to calendar');
  await pressControl('Save');

  await expect(page.getByTestId('day-cell-2027-01-22').getByTestId('event-dot')).toBeVisible();
});
