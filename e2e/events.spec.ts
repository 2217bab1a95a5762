import { expect, type Page } from '@playwright/test';

import { seedSampleEvents } from '@dev/sample-data/events';

import { launchPreview } from './support/preview-app';
import { test } from './support/test';

function listScheduledTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.standIns.notifier.store.getState().scheduled.map(({ title }) => title));
}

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
  await expect(getControl('Dentist')).toBeVisible();

  await page.reload();
  await expect.poll(() => listScheduledTitles(page)).toEqual(['Dentist']);
  await page.evaluate(() => {
    const { notifier } = window.standIns;
    notifier.fireDueNotifications(Date.parse('2027-01-15T09:30+05:30'));
    notifier.store.getState().delivered.forEach(({ id }) => notifier.tapNotification(id));
  });

  await expect(getControl('Dentist')).toHaveAccessibleName('Dentist, 10:00 – 11:00 AM, Reminder on');
});

test('an event found by its notes can be deleted with its reminder', async ({ page }) => {
  const { pressControl } = await launchPreview(page, { seeds: [seedSampleEvents] });
  await expect.poll(() => listScheduledTitles(page)).toContain('Train to Madurai');

  await pressControl('Search events');
  await page.getByRole('searchbox').fill('egmore');
  await pressControl('Train to Madurai');
  await pressControl('Delete event');
  await pressControl('Delete');

  await expect(page.getByText('No events found')).toBeVisible();
  await expect.poll(() => listScheduledTitles(page)).not.toContain('Train to Madurai');
});
