import { expect } from '@playwright/test';

import { getRealNow, restartOffline } from './support/feeds';
import { launchPreview } from './support/preview-app';
import { test } from './support/test';
import {
  checkPnr,
  openFavourite,
  openJourneyForm,
  openPnrScreen,
  searchStations,
  searchTrains,
} from './support/trains';

test('opens the timetable of a starred train offline after a restart', async ({ page }) => {
  const app = await launchPreview(page);
  await searchTrains(app, 'pandian');
  await app.pressControl('12637 Pandian Express');
  await expect(page.getByText('Chennai Egmore to Madurai Jn · 7 h 45 min')).toBeVisible();
  await app.pressControl('Add 12637 to favourites');
  await expect(app.getControl('Remove 12637 from favourites')).toBeVisible();

  await restartOffline(app);
  await openFavourite(app, '12637 Pandian Express');

  await expect(page.getByText(/You're offline · as of/)).toBeVisible();
  await expect(page.getByRole('group', { name: /^Madurai Jn, Arrives 05:25, Day 2/ })).toBeVisible();
});

test('finds the trains between two stations in both directions', async ({ page }) => {
  const app = await launchPreview(page);
  await openJourneyForm(app);
  await searchStations(app, 'from', 'madras');
  await app.pressControl('Chennai Egmore');
  await searchStations(app, 'to', 'madurai');
  await app.pressControl('Madurai Jn');

  await app.pressControl('Find trains');
  await expect(app.getControl('12637 Pandian Express')).toContainText('21:40');

  await app.pressControl('Swap stations');
  await app.pressControl('Find trains');
  await expect(app.getControl('12638 Pandian Express')).toContainText('21:35');
});

test('shows a checked PNR offline after a restart', async ({ page }) => {
  const app = await launchPreview(page, { now: getRealNow() });
  await checkPnr(app, '123-456 7890');
  await expect(page.getByText('Coach B2, berth 35 · Upper')).toBeVisible();

  await restartOffline(app);
  await openPnrScreen(app);
  await app.pressControl('Chennai Egmore to Madurai Jn');

  await expect(page.getByText(/You're offline · as of/)).toBeVisible();
  await expect(page.getByText('RAC 2 · Shared berth')).toBeVisible();
});

test('reports an expired PNR', async ({ page }) => {
  await checkPnr(await launchPreview(page), '8642097531');

  await expect(page.getByText("This PNR has expired or doesn't exist")).toBeVisible();
});

test('reports a provider outage', async ({ page }) => {
  await checkPnr(await launchPreview(page), '9999999999');

  await expect(page.getByText('Service unavailable, try later')).toBeVisible();
});
