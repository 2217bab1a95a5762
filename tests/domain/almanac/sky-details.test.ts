import { computeSkyDetails, findNextFullMoon, findNextNewMoon } from '@/domain/almanac';
import { MINUTE_MS, roundToMinute, SECOND_MS, toLocalDateTime, toLocalTime } from '@/domain/time';
import { APIA, CHENNAI, LOS_ANGELES, REYKJAVIK, TROMSO } from '@tests/fixtures/locations';

function toChennaiTime(instant: number) {
  return toLocalTime(roundToMinute(instant), CHENNAI.timeZone);
}

describe('computeSkyDetails', () => {
  test('finds dawn, solar noon and dusk', () => {
    const { dawn, solarNoon, dusk } = computeSkyDetails('2027-01-14', CHENNAI);
    expect([dawn, solarNoon, dusk].map(toChennaiTime)).toEqual(['06:12', '12:18', '18:24']);
  });

  test('takes Brahma muhurta from the night before sunrise', () => {
    const { start, end } = computeSkyDetails('2027-01-14', CHENNAI).brahmaMuhurta;
    expect([start, end].map(toChennaiTime)).toEqual(['04:54', '05:45']);
  });

  test('measures the day length', () => {
    expect(computeSkyDetails('2027-01-14', CHENNAI).dayLengthMs / MINUTE_MS).toBeCloseTo(11 * 60 + 26, 0);
  });

  test('measures the change in day length since the previous day', () => {
    expect(computeSkyDetails('2027-01-14', CHENNAI).dayLengthChangeMs / SECOND_MS).toBeCloseTo(21, 0);
  });

  test('excludes the hour of a DST change from the change in day length', () => {
    expect(computeSkyDetails('2019-03-10', LOS_ANGELES).dayLengthChangeMs / MINUTE_MS).toBeCloseTo(2, 0);
  });

  test('compares the day length across a date that the zone skipped', () => {
    expect(computeSkyDetails('2011-12-31', APIA).dayLengthChangeMs).toBeLessThan(0);
  });

  test.each([
    ['2027-01-14', CHENNAI, 'sunrise', 'east'],
    ['2027-01-14', CHENNAI, 'moonset', 'west'],
    ['2027-06-21', REYKJAVIK, 'sunset', 'north'],
    ['2027-12-21', REYKJAVIK, 'sunrise', 'southEast'],
  ])('on %s at %j places the %s in the %s', (date, place, event, compassPoint) => {
    expect(computeSkyDetails(date, place).directions).toContainEqual(expect.objectContaining({ event, compassPoint }));
  });

  test('has no dawn or dusk when twilight lasts all night', () => {
    expect(computeSkyDetails('2027-06-21', REYKJAVIK)).toMatchObject({ dawn: null, dusk: null });
  });

  test('has twilight but no day length in polar night', () => {
    expect(computeSkyDetails('2027-12-21', TROMSO)).toMatchObject({
      dawn: expect.any(Number),
      dusk: expect.any(Number),
      dayLengthMs: null,
      brahmaMuhurta: null,
    });
  });
});

test.each([
  ['new', findNextNewMoon, '2024-04-08T18:21'],
  ['full', findNextFullMoon, '2024-03-25T07:00'],
])('finds the %s moon of the 2024 spring eclipses', (_, findNextPhase, expectedTime) => {
  expect(toLocalDateTime(roundToMinute(findNextPhase(Date.parse('2024-03-15'))), 'UTC')).toBe(expectedTime);
});
