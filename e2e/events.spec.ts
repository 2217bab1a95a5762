import { expect } from '@playwright/test';

import { seedSampleEvents } from '@dev/sample-data/events';

import { launchPreview } from './support/preview-app';
import { test } from './support/test';

// The preview shows its panel beside the phone in a wide window.
test.use({ viewport: { width: 1100, height: 900 }, isMobile: false });

test('a reminder survives a restart and opens its day', async ({ page }) => {
  const { getControl, pickTime, pressControl } = await launchPreview(page);
  await page.getByTestId('day-cell-2027-01-15').click();
  await pressControl('Add event');
  await page.getByRole('textbox', { name: 'Title' }).pressSequentially('Dentist');
  await pressControl('Start time');
  await pickTime('10:00');
  await pressControl('Reminder');
  await pressControl('30 minutes before', 'radio');
  await pressControl('Apply');
  await pressControl('Save');
  await expect(page.getByText('Due 2027-01-15 09:30')).toBeVisible();

  await page.reload();
  await pressControl('Fire');
  await pressControl('Tap');

  await expect(getControl('Dentist')).toHaveAccessibleName('Dentist, 10:00 – 11:00 AM, Reminder on');
});

test('an event found by its notes can be deleted with its reminder', async ({ page }) => {
  const { pressControl } = await launchPreview(page, { seeds: [seedSampleEvents] });
  const scheduledReminder = page.getByText('Due 2027-01-21 20:40');
  await expect(scheduledReminder).toBeVisible();

  await pressControl('Search events');
  await page.getByRole('searchbox').fill('egmore');
  await pressControl('Train to Madurai');
  await pressControl('Delete event');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No events found')).toBeVisible();
  await expect(scheduledReminder).toBeHidden();
});
