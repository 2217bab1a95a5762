import { screen } from '@testing-library/react-native';

import { APIA, KIRITIMATI, REYKJAVIK, TROMSO } from '@tests/fixtures/locations';
import { findControl, openTab, pickDate, pressControl, renderApp } from '@tests/support';

import { buildScenario, renderAlmanac } from './render-day';

describe('panchang', () => {
  test('shows the four times', async () => {
    await renderAlmanac();

    for (const label of ['Sunrise, 6:35 AM', 'Sunset, 6:01 PM', 'Moonrise, 10:41 AM', 'Moonset, 11:14 PM']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test.each([
    'Lunar day, Shukla Shashthi, until 1:59 PM, then Saptami',
    'Nakshatra, Uttara Bhadrapada, until 11:19 PM, then Revati',
    'Rahu · ascending node, Makara 27° 55′',
    'Ketu · descending node, Karka 27° 55′',
    'Abhijit Muhurta, 11:55 AM – 12:41 PM',
    'Yoga, Parigha, until 5:22 PM, then Shiva',
    'Karana, Taitila, until 1:59 PM, then Gara until 15 Jan, 2:12 AM, then Vanija',
    'Moon sign, Meena · all day, until 15 Jan, 11:51 PM, then Mesha',
  ])('shows "%s"', async (name) => {
    await renderAlmanac();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('has no Abhijit muhurta on a Wednesday', async () => {
    await renderAlmanac('2027-01-13');

    expect(await findControl('Abhijit Muhurta')).toHaveTextContent(/Not on Wednesdays/);
  });

  test.each([
    ['Karana', /^A karana is half of a lunar day/],
    ['Segment 6', /^Rahu Kalam is the eighth of the daylight/],
    ['Segment 2', /^Choghadiya rates each eighth/],
  ])('explains %s on a press', async (name, explanation) => {
    await renderAlmanac();

    await pressControl(name);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });
});

describe('segments', () => {
  test.each([
    "Segment 1, 6:35 – 8:01 AM, Yamagandam, Shubh · doesn't apply",
    'Segment 3, 9:26 – 10:52 AM, Gulika Kalam, Udveg · poor, Now',
    'Segment 4, 10:52 AM – 12:18 PM, Char · fair',
    "Segment 6, 1:44 – 3:09 PM, Rahu Kalam · avoid, Amrit · doesn't apply",
  ])('include "%s"', async (name) => {
    await renderAlmanac();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('move Now at the displayed start of the next segment', async () => {
    const app = await renderAlmanac();

    await app.setNow('2027-01-14T10:52+05:30');

    expect(screen.getByRole('button', { name: /Now$/ })).toHaveAccessibleName(/^Segment 4/);
  });

  test('have no Now on another date', async () => {
    await renderAlmanac();

    await pressControl('Next day');

    expect(screen.queryByText('Now')).not.toBeOnTheScreen();
  });

  test('give the date of a sunset after midnight', async () => {
    await renderAlmanac('2027-06-21', REYKJAVIK);

    expect(await findControl('Segment 8')).toHaveTextContent(/9:25 PM – 22 Jun, 12:04 AM/);
  });

  test('are replaced by a note in polar night', async () => {
    await renderAlmanac('2027-12-21', TROMSO);

    expect(screen.getByText(/so this day has none/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^Segment/ })).toEqual([]);
  });
});

describe('date', () => {
  test("starts at the place's current date", async () => {
    await renderApp({ ...buildScenario('2027-01-15T03:00', KIRITIMATI), device: { timeZone: 'Asia/Kolkata' } });
    await openTab('Almanac');

    expect(screen.getByText('Fri, 15 Jan 2027')).toBeOnTheScreen();
  });

  test('advances at midnight', async () => {
    const app = await renderAlmanac();

    await app.setNow('2027-01-15T00:00+05:30');

    expect(screen.getByText('Fri, 15 Jan 2027')).toBeOnTheScreen();
  });

  test('changes through the picker', async () => {
    await renderAlmanac();

    await pressControl('Choose a date');
    await pickDate('1990-08-15');

    expect(await findControl('Nakshatra')).toHaveTextContent(/Rohini/);
  });

  test('returns to today', async () => {
    await renderAlmanac();
    await pressControl('Previous day');

    await pressControl('Today');

    expect(screen.getByText('Thu, 14 Jan 2027')).toBeOnTheScreen();
  });

  test.each([
    ['1900-01-01', 'Previous day'],
    ['2100-12-31', 'Next day'],
  ])('stops at %s', async (date, arrowName) => {
    await renderAlmanac(date);

    expect(await findControl(arrowName)).toBeDisabled();
  });

  test('is explained when the zone skipped it', async () => {
    await renderAlmanac('2011-12-29', APIA);

    await pressControl('Next day');

    expect(screen.getByText('Home skipped this date')).toBeOnTheScreen();
  });

  test('returns to today from a date that the zone skipped', async () => {
    await renderAlmanac('2011-12-29', APIA);
    await pressControl('Next day');

    await pressControl('Today');

    expect(screen.getByText('Thu, 29 Dec 2011')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test("shares the day's almanac as text", async () => {
    const app = await renderAlmanac();

    await pressControl('Share');

    expect(app.shareSheet.lastSharedText.getState().replaceAll('\u00a0', ' ').split('\n')).toEqual([
      'Thursday, 14 January 2027',
      'Pausha Shukla Shashthi, Shaka 1948',
      'Home (IST, UTC+5:30)',
      '',
      'Sunrise: 6:35 AM',
      'Sunset: 6:01 PM',
      'Moonrise: 10:41 AM',
      'Moonset: 11:14 PM',
      '',
      'Lunar day: Shukla Shashthi (until 1:59 PM, then Saptami)',
      'Nakshatra: Uttara Bhadrapada (until 11:19 PM, then Revati)',
      'Yoga: Parigha (until 5:22 PM, then Shiva)',
      'Karana: Taitila (until 1:59 PM, then Gara, until 15 Jan, 2:12 AM, then Vanija)',
      'Moon sign: Meena · all day (until 15 Jan, 11:51 PM, then Mesha)',
      '',
      'Yamagandam: 6:35 – 8:01 AM',
      'Gulika Kalam: 9:26 – 10:52 AM',
      'Rahu Kalam: 1:44 – 3:09 PM',
      'Abhijit Muhurta: 11:55 AM – 12:41 PM',
    ]);
  });

  test('omits the kalams and Abhijit muhurta in polar night', async () => {
    const app = await renderAlmanac('2027-12-21', TROMSO);

    await pressControl('Share');

    expect(app.shareSheet.lastSharedText.getState()).toMatch(/\nMoon sign: .+$/);
  });
});
