import { type Birth, createTimedBirth, createUntimedBirth } from '@/domain/birth-star';
import type { IsoDate, LocalTime } from '@/domain/time';
import { seedBirthStarProfiles, seedProfiles } from '@dev/sample-data/birth-star';
import { buildLocality, CHENNAI } from '@dev/sample-data/places';
import type { Seed } from '@dev/sample-data/seed';
import { openFinder, pickBirthDate } from '@e2e/support/birth-star';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

// These have no local names, so the picker lists them under the same name in every language.
const MYLAPORE = buildLocality('Mylapore', 13.04, 80.27, 'Asia/Kolkata');
const QUEENS = buildLocality('Queens', 40.68, -73.84, 'America/New_York');

const FAMILY = { seeds: [seedBirthStarProfiles] };

/** `placeName` is that of a saved place. A `time` of `null` is unknown. */
async function fillForm(app: PreviewApp, date: IsoDate, placeName: string, time: LocalTime | null): Promise<void> {
  const { pickTime, pressControl, t } = app;
  await openFinder(app);
  await pickBirthDate(app, date);
  await pressControl(t('birthStar.form.place'));
  await pressControl(placeName);
  if (time === null) return pressControl(t('birthStar.form.unknownTime'), 'switch');
  await pressControl(t('birthStar.form.time'));
  await pickTime(time);
}

function submitForm({ pressControl, t }: PreviewApp): Promise<void> {
  return pressControl(t('birthStar.form.submit'));
}

function seedProfile(birth: Birth): Seed {
  return seedProfiles([{ ...birth, id: 'lakshmi', label: 'Lakshmi' }]);
}

function seedTimedProfile(isoInstant: string): Seed {
  return seedProfile(createTimedBirth(Date.parse(isoInstant), CHENNAI));
}

function seedUntimedProfile(birthDate: IsoDate, nakshatraIndex: number): Seed {
  return seedProfile(createUntimedBirth({ birthDate, nakshatraIndex, place: CHENNAI, moonSignIndex: null }));
}

async function openProfile({ openFromMore, pressControl }: PreviewApp): Promise<void> {
  await openFromMore('profiles');
  await pressControl('Lakshmi');
}

async function scrollToFamily({ getControl, openTab, t }: PreviewApp): Promise<void> {
  await openTab('almanac');
  await getControl(t('birthStar.family.title'), 'heading').evaluate((heading) => heading.scrollIntoView());
}

captureScreen('birth-star-form', { isMainScreen: true, place: MYLAPORE }, (app) =>
  fillForm(app, '1990-08-15', MYLAPORE.name, '05:30'),
);

captureScreen('birth-star-form-errors', {}, async (app) => {
  await openFinder(app);
  await submitForm(app);
});

captureScreen('birth-star-form-skipped-time', { place: QUEENS }, async (app) => {
  await fillForm(app, '2021-03-14', QUEENS.name, '02:30');
  await submitForm(app);
});

captureScreen('birth-star-form-repeated-time', { place: QUEENS, height: 950 }, (app) =>
  fillForm(app, '2021-11-07', QUEENS.name, '01:30'),
);

captureScreen('birth-star-form-unknown-time', { place: MYLAPORE, height: 1150 }, async (app) => {
  await fillForm(app, '1990-08-14', MYLAPORE.name, null);
  await app.pressControl(app.t('names.nakshatras.2'), 'radio');
});

captureScreen('birth-star-result', { isMainScreen: true, place: MYLAPORE }, async (app) => {
  await fillForm(app, '1990-08-15', MYLAPORE.name, '05:30');
  await submitForm(app);
});

captureScreen(
  'birth-star-result-boundary',
  { isMainScreen: true, seeds: [seedTimedProfile('1990-08-11T00:40+05:30')] },
  openProfile,
);
captureScreen(
  'birth-star-result-unknown-time',
  { isMainScreen: true, seeds: [seedUntimedProfile('1990-08-14', 3)], height: 1150 },
  openProfile,
);
captureScreen(
  'birth-star-result-two-months',
  { seeds: [seedUntimedProfile('1990-08-17', 6)], height: 1500 },
  openProfile,
);
captureScreen(
  'birth-star-result-without-place',
  { seeds: [seedTimedProfile('1904-06-01T06:38:50Z')], place: null, height: 1150 },
  openProfile,
);

captureScreen(
  'birth-star-profile',
  { seeds: [seedTimedProfile('1990-08-15T05:30+05:30')], now: '2024-01-14T09:41+05:30', height: 1600 },
  openProfile,
);

captureScreen('birth-star-profile-name', { seeds: [seedTimedProfile('1990-08-15T05:30+05:30')] }, async (app) => {
  await openProfile(app);
  await app.pressControl(app.t('birthStar.profiles.rename'));
});

captureScreen('birth-star-list', { ...FAMILY, isMainScreen: true }, ({ openFromMore }) => openFromMore('profiles'));
captureScreen('birth-star-list-empty', {}, ({ openFromMore }) => openFromMore('profiles'));

captureScreen('birth-star-family', { ...FAMILY, isMainScreen: true }, scrollToFamily);
captureScreen('birth-star-family-empty', {}, scrollToFamily);

captureScreen('birth-star-family-help', FAMILY, async (app) => {
  await scrollToFamily(app);
  await app.pressControl(app.t('birthStar.family.explain'));
});

captureScreen('birth-star-calendar-day', { ...FAMILY, now: '2027-07-29T09:41+05:30' }, ({ page }) =>
  page.getByTestId('day-cell-2027-07-29').click(),
);
