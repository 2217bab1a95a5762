import { expect } from '@playwright/test';

import { dragHorizontally } from './support/gestures';
import { launchPreview } from './support/preview-app';
import { test } from './support/test';

test('a swipe brings the next month into view', async ({ page }) => {
  const { getControl } = await launchPreview(page);
  await dragHorizontally(page.getByTestId('month-pager'), -160);
  await expect(getControl('Monday, 15 February 2027')).toBeInViewport({ ratio: 1 });
});

test('a swipe brings the previous day into view', async ({ page }) => {
  const { getControl, pressControl } = await launchPreview(page);
  await pressControl('Thursday, 14 January 2027');
  await dragHorizontally(page.getByTestId('day-pager'), 160);
  await expect(getControl('Wednesday 13', 'heading')).toBeInViewport({ ratio: 1 });
});
