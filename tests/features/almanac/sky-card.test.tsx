import { fireEvent, screen } from '@testing-library/react-native';

import { KATHMANDU, KIRITIMATI, LOS_ANGELES, REYKJAVIK, TROMSO } from '@tests/fixtures/locations';
import { findControl, openDay, renderApp } from '@tests/support';

import { buildScenario, renderDayView } from './render-day';

const DEVICE_IN_INDIA = { timeZone: 'Asia/Kolkata' };
const COUNTDOWN_PATTERN = /(rise|set) in \d/;

async function layOutChart() {
  await fireEvent(screen.getByTestId('sky-chart'), 'layout', { nativeEvent: { layout: { width: 288 } } });
}

describe('times', () => {
  test('shows the four times', async () => {
    await renderDayView();

    expect(screen.getByTestId('sunrise-time')).toHaveTextContent(/6:35 AM/);
    expect(screen.getByTestId('sunset-time')).toHaveTextContent(/6:01 PM/);
    expect(screen.getByTestId('moonrise-time')).toHaveTextContent(/10:41 AM/);
    expect(screen.getByTestId('moonset-time')).toHaveTextContent(/11:14 PM/);
  });

  test.each([
    ['moonrise', '2027-01-29', 'No moonrise on this day. Next moonrise: 30 Jan, 12:32 AM'],
    ['moonset', '2027-01-15', 'No moonset on this day. Next moonset: 16 Jan, 12:05 AM'],
  ])('shows a dash and the next %s on %s', async (event, date, expectedNote) => {
    await renderDayView(date);

    expect(screen.getByTestId(`${event}-time`)).toHaveTextContent(/—/);
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('shows both of two sunsets', async () => {
    await renderDayView('2027-06-29', REYKJAVIK);

    expect(screen.getByTestId('sunset-time')).toHaveTextContent(/12:00 AM 11:59 PM/);
  });

  test('adds the date to a time that rounds to midnight', async () => {
    await renderDayView('2021-05-02');

    expect(screen.getByTestId('moonrise-time')).toHaveTextContent(/3 May, 12:00 AM/);
  });

  test.each([
    ['The Sun sets after midnight. Next sunset: 22 Jun, 12:04 AM', '2027-06-21', REYKJAVIK],
    ['Polar day: the Sun stays up all day. Next sunset: 27 Jul, 12:17 AM', '2027-06-21', TROMSO],
    ['Polar night: the Sun stays down all day. Next sunrise: 15 Jan, 11:43 AM', '2027-12-21', TROMSO],
    ['The clocks change, so this day lasts 23 h.', '2019-03-10', LOS_ANGELES],
    ['The clocks change, so this day lasts 25 h.', '2019-11-03', LOS_ANGELES],
  ])('notes "%s"', async (expectedNote, date, location) => {
    await renderDayView(date, location);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('time zone', () => {
  test.each([
    ['UTC+5:45', KATHMANDU],
    ['UTC+14', KIRITIMATI],
  ])('names %s on a device in another zone', async (zoneName, location) => {
    await renderApp({ ...buildScenario('2027-01-14T09:41', location), device: DEVICE_IN_INDIA });
    await openDay('2027-01-14');

    expect(screen.getByText(`Times are local to Home (${zoneName}).`)).toBeOnTheScreen();
  });

  test("shows times in the place's zone on a device in another zone", async () => {
    await renderApp({ ...buildScenario('2027-06-21T09:41', REYKJAVIK), device: DEVICE_IN_INDIA });
    await openDay('2027-06-21');

    expect(screen.getByTestId('sunrise-time')).toHaveTextContent(/2:55 AM/);
  });

  test("does not name the zone when the device reports an alias of the place's", async () => {
    await renderApp({ device: { timeZone: 'Asia/Calcutta' } });
    await openDay('2027-01-14');

    expect(await findControl('Sun and Moon')).not.toHaveTextContent(/Times are local/);
  });

  test.each([
    ["the place's", '2027-01-15', 1],
    ["the device's", '2027-01-14', 0],
  ])('on %s current date, %s, shows %i countdown', async (_, date, expectedCount) => {
    await renderApp({ ...buildScenario('2027-01-15T03:00', KIRITIMATI), device: DEVICE_IN_INDIA });
    await openDay(date);

    expect(screen.queryAllByText(COUNTDOWN_PATTERN)).toHaveLength(expectedCount);
  });
});

describe('countdown', () => {
  test.each([
    ['2027-01-14', '15:51', 'Sunset in 2 h 10 min'],
    ['2027-01-14', '23:30', 'Sunrise in 7 h 5 min'],
    ['2027-01-15', '06:35', 'Sunrise now'],
  ])('on %s at %s reads "%s"', async (date, time, expectedText) => {
    const app = await renderDayView(date);

    await app.setNow(`${date}T${time}+05:30`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('moves the marker each minute', async () => {
    const app = await renderDayView();
    await layOutChart();
    const previousX = screen.getByTestId('sun-marker').props.cx;

    await app.setNow('2027-01-14T09:42+05:30');

    expect(screen.getByTestId('sun-marker').props.cx - previousX).toBeCloseTo(288 / (24 * 60));
  });

  test('removes the marker when the day ends', async () => {
    const app = await renderDayView();
    await layOutChart();

    await app.setNow('2027-01-15T00:00+05:30');

    expect(screen.queryByTestId('sun-marker')).not.toBeOnTheScreen();
  });

  test('describes a moonset before a moonrise in order for a screen reader', async () => {
    await renderDayView('2027-01-26');

    expect(await findControl('Sun and Moon')).toHaveAccessibleName(
      /^Sun and Moon, Sunrise at .+, Moonset at .+, Sunset at .+, Moonrise at .+\. The Sun climbs to about 59°\./,
    );
  });
});
