import { expect } from '@playwright/test';

import { test } from './support/test';

test.use({ viewport: { width: 1100, height: 700 }, isMobile: false });

test.beforeEach(({ page }) => page.goto('/'));

test('fires a reminder and opens its day', async ({ page }) => {
  await page.getByText('Load sample data').click();

  const notificationRow = page.locator('#panel .row', { hasText: 'Train to Madurai' });
  await notificationRow.getByText('Fire').click();
  await notificationRow.getByText('Tap').click();
  await expect(page.getByRole('button', { name: /^Train to Madurai.*Reminder on$/ })).toBeVisible();
});

test('takes focus while the app shows a sheet', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Not now' })).toBeFocused();
  await page.getByLabel('Clock').focus();
  await expect(page.getByLabel('Clock')).toBeFocused();
});

test('scrolls to the text that the app shares', async ({ page }) => {
  await page.getByText('Load sample data').click();
  await page.getByText('Train to Madurai').first().waitFor();
  await page.getByRole('tab', { name: 'Almanac' }).click();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Share sheet')).toBeInViewport();
});

test('a fresh install erases the sample data', async ({ page }) => {
  await page.getByText('Load sample data').click();
  await page.getByText('Train to Madurai').first().waitFor();
  await page.getByText('Fresh install').click();
  await expect(page.getByText('Welcome to Udaya')).toBeVisible();
  await expect(page.getByText('Train to Madurai')).toHaveCount(0);
});
