import { SAMPLE_SEEDS } from '@dev/sample-data';
import { buildLocality, TROMSO } from '@dev/sample-data/places';
import type { Scenario } from '@dev/scenario';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

const APIA = buildLocality('Apia', -13.83, -171.77, 'Pacific/Apia');
const REYKJAVIK = buildLocality('Reykjavik', 64.15, -21.94, 'Atlantic/Reykjavik');
const SYDNEY = buildLocality('Sydney', -33.87, 151.21, 'Australia/Sydney');
const THIRUVANANTHAPURAM = buildLocality('Thiruvananthapuram', 8.52, 76.94, 'Asia/Kolkata');

/** Each of these is captured in the Day view and on the Almanac screen. */
const SPECIAL_DAYS: Record<string, Scenario> = {
  'no-moonrise': { now: '2027-01-29T21:10+05:30' },
  'no-moonset': { now: '2027-01-15T15:51+05:30' },
  'moonrise-at-midnight': { now: '2021-05-02T09:41+05:30' },
  'skipped-tithi': { now: '2027-07-29T09:41+05:30' },
  'repeated-tithi': { now: '2027-03-03T09:41+05:30' },
  'sunset-after-midnight': { now: '2027-06-21T12:00Z', place: REYKJAVIK },
  'two-sunsets': { now: '2027-06-29T12:00Z', place: REYKJAVIK },
  'polar-day': { now: '2027-06-21T12:00Z', place: TROMSO },
  'polar-night': { now: '2027-12-21T08:00Z', place: TROMSO },
  'clock-change': { now: '2027-10-03T03:00Z', place: SYDNEY, device: { uses24HourClock: true } },
};

async function openToday({ page, t }: PreviewApp): Promise<void> {
  await page.getByRole('button', { name: `${t('dates.today')} · ` }).click();
}

async function openSkyDetails(app: PreviewApp): Promise<void> {
  await openToday(app);
  await app.page.getByRole('button', { name: app.t('almanac.sky.title') }).click();
}

const openAlmanac = ({ openTab }: PreviewApp): Promise<void> => openTab('almanac');

captureScreen('day', { isMainScreen: true, seeds: SAMPLE_SEEDS }, openToday);
captureScreen('day-sky-details', { isMainScreen: true }, openSkyDetails);
captureScreen('day-sky-details-polar', { now: '2027-12-21T08:00Z', place: TROMSO }, openSkyDetails);
captureScreen('day-without-place', { place: null }, ({ page }) => page.getByTestId('day-cell-2027-01-14').click());
captureScreen('day-skipped-date', { now: '2011-12-30T09:41+05:30', place: APIA }, openToday);

captureScreen('almanac', { isMainScreen: true }, openAlmanac);
captureScreen('almanac-full', { isMainScreen: true, seeds: SAMPLE_SEEDS, height: 1900 }, openAlmanac);
captureScreen('almanac-without-place', { place: null }, openAlmanac);

// A long place name, and a Friday, whose Rahu Kalam crosses noon and so has the longest time range.
captureScreen('almanac-from-day', { place: THIRUVANANTHAPURAM, height: 1100 }, async ({ page, pressControl, t }) => {
  await page.getByTestId('day-cell-2027-01-22').click();
  await pressControl(t('almanac.fullAlmanac'));
});

captureScreen('almanac-skipped-date', { now: '2011-12-29T20:00Z', place: APIA }, async (app) => {
  await openAlmanac(app);
  await app.pressControl(app.t('dates.next.day'));
});

captureScreen('almanac-term', {}, async (app) => {
  await openAlmanac(app);
  await app.pressControl(app.t('almanac.lunarDay'));
});

captureScreen('almanac-segment', {}, async (app) => {
  await openAlmanac(app);
  await app.pressControl(app.t('almanac.segments.segment', { index: 6 }));
});

for (const [name, scenario] of Object.entries(SPECIAL_DAYS)) {
  captureScreen(`day-${name}`, { ...scenario, height: 1000 }, openToday);
  captureScreen(`almanac-${name}`, { ...scenario, height: 1400 }, openAlmanac);
}
