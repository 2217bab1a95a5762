import type { LocationResult } from '@/platform';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

async function setLocationStatus({ page }: PreviewApp, status: LocationResult['status']): Promise<void> {
  await page.evaluate((values) => Object.assign(window.standIns.location.values, values), { status });
}

async function requestLocation(app: PreviewApp, status: LocationResult['status']): Promise<void> {
  await setLocationStatus(app, status);
  await app.pressControl(app.t('places.location.use'));
}

async function revokeLocation(app: PreviewApp): Promise<void> {
  await app.openFromMore('places');
  await requestLocation(app, 'granted');
  await app.getControl(app.t('places.location.current')).waitFor();
  await setLocationStatus(app, 'denied');
  await app.pressControl(app.t('places.location.current'));
}

async function searchCity({ page, pressControl, t }: PreviewApp, query: string): Promise<void> {
  await pressControl(t('places.saved.add'));
  await page.getByText(t('places.picker.largestCities')).waitFor();
  await page.getByRole('searchbox').fill(query);
}

async function openPicker(app: PreviewApp, query: string): Promise<void> {
  await app.openFromMore('places');
  await searchCity(app, query);
}

async function fillCoordinates(app: PreviewApp, latText: string, lonText: string): Promise<void> {
  await openPicker(app, 'Sabarimala');
  await app.pressControl(app.t('places.coordinates.title'));
  await app.getControl(app.t('places.coordinates.labels.lat'), 'textbox').fill(latText);
  await app.getControl(app.t('places.coordinates.labels.lon'), 'textbox').fill(lonText);
}

captureScreen('first-launch', { isMainScreen: true, isFreshInstall: true });
captureScreen('first-launch-blocked', { isFreshInstall: true }, (app) => requestLocation(app, 'blocked'));
captureScreen('first-launch-located', { isFreshInstall: true }, async (app) => {
  await requestLocation(app, 'granted');
  await app.getControl(app.t('common.done')).waitFor();
});

captureScreen('places', { isMainScreen: true }, async (app) => {
  await openPicker(app, 'Edison NJ');
  await app.page.getByRole('button', { name: /New Jersey/ }).click();
  await searchCity(app, 'Palani Dindigul');
  await app.page.getByRole('button', { name: /Dindigul/ }).click();
});
captureScreen('places-empty', { place: null }, ({ openFromMore }) => openFromMore('places'));
captureScreen('places-revoked', { place: null }, revokeLocation);
captureScreen('places-locating', {}, async ({ page, openFromMore, pressControl, t }) => {
  await page.evaluate(() => void (window.standIns.location.requestPosition = () => new Promise(() => undefined)));
  await openFromMore('places');
  await pressControl(t('places.location.use'));
});

captureScreen('city-picker', { isMainScreen: true }, (app) => openPicker(app, ''));
captureScreen('city-picker-results', {}, (app) => openPicker(app, 'Salem'));
captureScreen('city-picker-no-match', {}, (app) => openPicker(app, 'Sabarimala'));
captureScreen('city-picker-loading', {}, async ({ page, openFromMore, pressControl, t }) => {
  await page.route(/cities/, () => undefined);
  await openFromMore('places');
  await pressControl(t('places.saved.add'));
});

captureScreen('coordinates', { isMainScreen: true }, (app) => fillCoordinates(app, '9.43', '77.08'));
captureScreen('coordinates-invalid', {}, async (app) => {
  await fillCoordinates(app, '94.3', '');
  await app.pressControl(app.t('places.coordinates.submit'));
});
captureScreen('coordinates-zone', {}, async (app) => {
  await fillCoordinates(app, '9.43', '77.08');
  await app.pressControl(app.t('places.coordinates.timeZone'));
});

captureScreen('location-prompt-month', { place: null });
captureScreen('location-revoked', { place: null }, async (app) => {
  await revokeLocation(app);
  await app.openTab('almanac');
});

for (const failure of ['denied', 'blocked', 'timeout', 'unavailable'] as const) {
  captureScreen(`location-${failure}`, { place: null }, async (app) => {
    await app.openTab('almanac');
    await requestLocation(app, failure);
  });
}
