import { listIntegers } from '@/domain/arrays';
import { MAX_FAVOURITE_COUNT, type Timetable } from '@/domain/trains';
import { seedFavouriteTrains, seedSampleTrains } from '@dev/sample-data/trains';
import { getRealNow, setOffline } from '@e2e/support/feeds';
import type { PreviewApp } from '@e2e/support/preview-app';
import {
  checkPnr,
  fillPnr,
  openFavourite,
  openJourneyForm,
  openPnrScreen,
  searchStations,
  searchTrains,
} from '@e2e/support/trains';

import { captureScreen } from './capture';

const SAMPLE = { seeds: [seedSampleTrains] };
const REAL_CLOCK = { now: getRealNow() };
const MAIN_SAMPLE = { ...SAMPLE, isMainScreen: true };

const SPECIAL_TRAINS = listIntegers(1, MAX_FAVOURITE_COUNT).map((index) => ({
  number: `0${6000 + index}`,
  name: 'Special',
}));
const FULL_FAVOURITES = { seeds: [seedFavouriteTrains(SPECIAL_TRAINS)] };

const LONG_NAME_STATIONS = [
  { code: 'TVC', name: 'Thiruvananthapuram Central' },
  { code: 'VGLJ', name: 'Veerangana Lakshmibai Jhansi' },
  { code: 'NZM', name: 'Hazrat Nizamuddin Jn' },
  { code: 'NDLS', name: 'New Delhi' },
];

const LONG_NAME_TIMETABLE: Timetable = {
  number: '12637',
  name: 'Thiruvananthapuram Central - New Delhi Special',
  runningDays: [1, 3, 5],
  durationMinutes: 2995,
  classCodes: ['1A', '2A', '3A', '3E', 'SL', '2S'],
  stops: LONG_NAME_STATIONS.map((station, index) => ({
    station,
    arrival: { time: '10:40', dayOffset: index },
    departure: { time: '10:48', dayOffset: index },
    distanceKm: 1000 * index,
    platform: '10A',
  })),
};

async function suspendRequests({ page }: PreviewApp): Promise<void> {
  await page.route(/\/(trains|pnr)\//, () => undefined);
}

async function repeatSearch(app: PreviewApp, from: string, to: string): Promise<void> {
  await openJourneyForm(app);
  await app.pressControl(app.t('trains.route', { from, to }));
  await app.page
    .getByText(/^12\d{3}/)
    .last()
    .waitFor();
}

async function showBooking(app: PreviewApp, pnr: string): Promise<void> {
  await checkPnr(app, pnr);
  await app.getControl(app.t('common.addToCalendar')).and(app.page.locator(':enabled')).waitFor();
}

captureScreen('trains-empty', {}, ({ openTab }) => openTab('trains'));
captureScreen('trains-recent', SAMPLE, ({ openTab }) => openTab('trains'));

captureScreen('trains-search', SAMPLE, async (app) => {
  await searchTrains(app, 'rajdhani');
  await app.getControl('12952 Mumbai Tejas Rajdhani').waitFor();
});

captureScreen('trains-search-loading', {}, async (app) => {
  await suspendRequests(app);
  await searchTrains(app, 'rajdhani');
  await app.page.getByRole('progressbar').waitFor();
});

captureScreen('trains-search-no-match', {}, async (app) => {
  await searchTrains(app, '99999');
  await app.page.getByText(app.t('trains.search.noMatchTitle')).waitFor();
});

captureScreen('trains-search-offline', {}, async (app) => {
  await setOffline(app);
  await searchTrains(app, 'rajdhani');
  await app.getControl(app.t('common.retry')).waitFor();
});

captureScreen('trains-favourite-limit', FULL_FAVOURITES, async (app) => {
  await searchTrains(app, 'pandian');
  await app.pressControl(app.t('trains.favourites.add', { number: '12637' }));
});

captureScreen('trains-between', MAIN_SAMPLE, (app) => repeatSearch(app, 'Chennai Central', 'KSR Bengaluru'));
captureScreen('trains-between-recent', SAMPLE, openJourneyForm);

captureScreen('trains-between-abroad', { ...SAMPLE, device: { timeZone: 'Europe/London' } }, (app) =>
  repeatSearch(app, 'Mumbai CSMT', 'New Delhi'),
);

captureScreen('trains-between-invalid', {}, async (app) => {
  await openJourneyForm(app);
  await app.pressControl(app.t('trains.journey.submit'));
});

captureScreen('trains-between-none', SAMPLE, async (app) => {
  await openJourneyForm(app);
  await app.pressControl(app.t('trains.journey.to'));
  await app.pressControl('Jaipur Jn');
  await app.pressControl(app.t('trains.journey.submit'));
  await app.getControl(app.t('trains.journey.nextDay')).waitFor();
});

captureScreen('trains-stations', SAMPLE, async (app) => {
  await openJourneyForm(app);
  await app.pressControl(app.t('trains.journey.from'));
});

captureScreen('trains-stations-search', {}, async (app) => {
  await openJourneyForm(app);
  await searchStations(app, 'to', 'chen');
  await app.getControl('Chennai Egmore').waitFor();
});

captureScreen('train-detail', MAIN_SAMPLE, (app) => openFavourite(app, '12637 Pandian Express'));
captureScreen('train-detail-not-found', FULL_FAVOURITES, (app) => openFavourite(app, '06001 Special'));

captureScreen('train-detail-long-names', SAMPLE, async (app) => {
  const json = { timetable: LONG_NAME_TIMETABLE, fetchedAt: getRealNow() };
  await app.page.route('**/api/trains/12637', (route) => route.fulfill({ json }));
  await openFavourite(app, '12637 Pandian Express');
});

captureScreen('train-detail-loading', SAMPLE, async (app) => {
  await suspendRequests(app);
  await openFavourite(app, '12637 Pandian Express');
});

captureScreen('train-detail-offline', { ...SAMPLE, ...REAL_CLOCK }, async (app) => {
  await openFavourite(app, '12007 Mysuru Shatabdi');
  await app.page.getByText('Katpadi Jn').waitFor();
  await setOffline(app);
});

captureScreen('pnr', { ...REAL_CLOCK, isMainScreen: true, height: 960 }, (app) => showBooking(app, '1234567890'));
captureScreen('pnr-cancelled', REAL_CLOCK, (app) => showBooking(app, '4444444444'));
captureScreen('pnr-empty', {}, openPnrScreen);
captureScreen('pnr-expired', {}, (app) => checkPnr(app, '8642097531'));
captureScreen('pnr-unavailable', {}, (app) => checkPnr(app, '9999999999'));

captureScreen('pnr-invalid', {}, async (app) => {
  await openPnrScreen(app);
  await fillPnr(app, '123456789');
});

captureScreen('pnr-loading', {}, async (app) => {
  await suspendRequests(app);
  await checkPnr(app, '1234567890');
});

captureScreen('pnr-offline', REAL_CLOCK, async (app) => {
  await showBooking(app, '1111111111');
  await setOffline(app);
});

captureScreen('pnr-recent', REAL_CLOCK, async (app) => {
  await showBooking(app, '1234567890');
  await fillPnr(app, '');
});
