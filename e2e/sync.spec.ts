import { expect, type Page } from '@playwright/test';

import { launchPreview, type PreviewApp } from './support/preview-app';
import { test } from './support/test';

function listGoogleTitles(page: Page): Promise<unknown[]> {
  return page.evaluate(() => {
    const calendar = window.standIns.google.openCalendar();
    return calendar.listActiveEvents().map((event) => event.summary);
  });
}

function renameInGoogle(page: Page, title: string): Promise<void> {
  return page.evaluate((summary) => {
    const calendar = window.standIns.google.openCalendar();
    calendar.listActiveEvents().forEach(({ id }) => calendar.patchEvent(id, { summary }));
  }, title);
}

async function saveTitle({ getControl, pressControl }: PreviewApp, title: string): Promise<void> {
  await getControl('Title', 'textbox').fill(title);
  await pressControl('Save');
}

async function launchWithSyncedEvent(page: Page): Promise<PreviewApp> {
  const app = await launchPreview(page);
  await app.openFromMore('settings');
  await app.pressControl('Sign in with Google');
  await app.openTab('calendar');
  await app.pressControl('Add event');
  await saveTitle(app, 'Dentist');
  await expect.poll(() => listGoogleTitles(page)).toEqual(['Dentist']);
  return app;
}

test('a remote edit of a synced event appears after a restart', async ({ page }) => {
  await launchWithSyncedEvent(page);

  await renameInGoogle(page, 'Orthodontist');
  await page.reload();

  await expect(page.getByRole('button', { name: /Orthodontist/ })).toBeVisible();
});

test('an edit on both sides asks for a choice and uploads the chosen version', async ({ page }) => {
  const app = await launchWithSyncedEvent(page);
  await renameInGoogle(page, 'Orthodontist');
  await page.getByRole('button', { name: /Dentist/ }).click();
  await saveTitle(app, 'Dentist with Amma');

  await app.pressControl('Review');
  await expect(page.getByTestId('google-version')).toContainText('Orthodontist');
  await app.pressControl("Keep this phone's version");

  await expect.poll(() => listGoogleTitles(page)).toEqual(['Dentist with Amma']);
});
