import { fireEvent, screen, within } from '@testing-library/react-native';

import { APIA, CHENNAI, SYDNEY, TROMSO } from '@tests/fixtures/locations';
import { openDay, pressControl, renderApp } from '@tests/support';

import { buildScenario, renderDayView } from './render-day';

describe('heading', () => {
  test('shows the place and its daylight', async () => {
    await renderDayView();

    expect(screen.getByText('Home · 11 h 26 min of daylight')).toBeOnTheScreen();
  });

  test("gives the Moon's phase and lit percentage", async () => {
    await renderDayView();

    expect(screen.getByRole('img', { name: 'Waxing Moon, 34% lit' })).toHaveTextContent('34%');
  });

  // The first arc of the path is the lit limb. It runs from top to bottom, clockwise when its sweep flag is 1.
  test.each([
    ['right', 'northern', CHENNAI, '1'],
    ['left', 'southern', SYDNEY, '0'],
  ])('lights the %s limb of a waxing Moon in the %s hemisphere', async (_limb, _hemisphere, location, sweepFlag) => {
    await renderDayView('2027-01-14', location);

    const litArea = within(screen.getByRole('img', { name: /^Waxing/ })).getByTestId('moon-lit-area');
    expect(litArea.props.d).toMatch(new RegExp(`^M[^A]+A\\S+ \\S+ 0 0 ${sweepFlag} `));
  });

  test('shows the weekday without a place', async () => {
    await renderApp({ place: null });
    await openDay('2027-01-14');

    expect(screen.getByRole('heading', { name: 'Thursday 14' })).toBeOnTheScreen();
  });
});

describe('lunar rows', () => {
  test.each([
    ['lunar day', 'Shukla Shashthi', 'until 1:59 PM, then Saptami'],
    ['nakshatra', 'Uttara Bhadrapada', 'until 11:19 PM, then Revati'],
  ])('show the %s with its end time and successor', async (_, name, caption) => {
    await renderDayView();

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test('show a lunar day that covers no sunrise', async () => {
    await renderDayView('2027-07-29');

    expect(screen.getByText('until 7:35 AM, then Ekadashi until 30 Jul, 5:14 AM, then Dwadashi')).toBeOnTheScreen();
  });

  test('say when a lunar day lasts all day', async () => {
    await renderDayView('2027-03-03');

    expect(screen.getByText('Krishna Ekadashi · all day')).toBeOnTheScreen();
  });

  test('show the signs of both nodes', async () => {
    await renderDayView();

    expect(screen.getByText('Makara · Karka')).toBeOnTheScreen();
  });

  test('link to the almanac of the same date', async () => {
    await renderApp();
    await openDay('2027-01-20');

    await pressControl('Full almanac');

    expect(screen.getByText('Wed, 20 Jan 2027')).toBeOnTheScreen();
  });
});

describe('detail sheet', () => {
  test.each([
    ['Brahma muhurta, dawn, solar noon and dusk', ['4:54 – 5:45 AM', '6:12 AM', '12:18 PM', '6:24 PM']],
    ['the day length and its change', ['11 h 26 min', '21 s longer than the day before']],
    ['the direction of each rise and set', ['East · 112°', 'East · 85°', 'West · 248°', 'West · 278°']],
    ['the next full and new moon', ['22 Jan, 5:47 PM', '6 Feb, 9:26 PM']],
    ['the sunrise convention', [/upper edge/]],
  ])('shows %s', async (_, expectedTexts) => {
    await renderDayView();

    await pressControl('Sun and Moon');

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('skips a full moon that passed earlier today', async () => {
    const app = await renderDayView('2027-01-22');
    await app.setNow('2027-01-22T20:00+05:30');

    await pressControl('Sun and Moon');

    expect(screen.getByText(/^21 Feb, /)).toBeOnTheScreen();
  });

  test('gives a loss of daylight in minutes and seconds', async () => {
    await renderDayView('2027-10-01', TROMSO);

    await pressControl('Sun and Moon');

    expect(screen.getByText(/^8 min \d+ s shorter than the day before$/)).toBeOnTheScreen();
  });
});

test('explains a date that the zone skipped', async () => {
  await renderApp(buildScenario('2011-12-29T09:41', APIA));
  await openDay('2011-12-30');

  expect(screen.getByText('Its clocks moved across the date line, straight to 31 Dec 2011.')).toBeOnTheScreen();
});

test('renders the times of both neighbouring days before a swipe', async () => {
  await renderDayView();

  await fireEvent(screen.getByTestId('day-pager'), 'layout', { nativeEvent: { layout: { width: 390 } } });

  expect(screen.getAllByTestId('sunrise-time', { includeHiddenElements: true })).toHaveLength(3);
});
