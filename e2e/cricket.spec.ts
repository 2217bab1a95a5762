import { expect, type Page } from '@playwright/test';

import { getRealNow, restartOffline } from './support/feeds';
import { launchPreview } from './support/preview-app';
import { test } from './support/test';

async function openCricketTab(page: Page) {
  const app = await launchPreview(page, { now: getRealNow() });
  await app.openTab('cricket');
  await page.getByRole('heading', { name: 'Live' }).waitFor();
  return app;
}

test('opens a finished Test with its innings, toss and venue', async ({ page }) => {
  await openCricketTab(page);

  await page.getByRole('button', { name: /^Sri Lanka.*(won by|Match tied)/ }).click();

  await expect(page.getByLabel(/^Sri Lanka, .*2nd innings.*Run\srate\s\d+\.\d\d$/)).toBeVisible();
  await expect(page.getByTestId('match-detail')).toContainText('Sri Lanka chose to bat');
  await expect(page.getByTestId('match-detail')).toContainText('Galle International Stadium, Galle');
});

test('shows the last scores offline after a restart', async ({ page }) => {
  const app = await openCricketTab(page);

  await restartOffline(app);
  await app.openTab('cricket');

  await expect(page.getByText(/^You're offline · as of /)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Australia \d+.*(won by|Match tied)/ })).toBeVisible();
});
