import { MINUTE_MS } from '@/domain/time';
import { createI18n, formatZoneName } from '@/shared/i18n';
import { createAlmanacNames } from '@/shared/i18n/almanac-names';
import { createDateFormatters } from '@/shared/i18n/date-formatters';
import { createTimeFormatters } from '@/shared/i18n/time-formatters';

const parseUtcTime = (time) => Date.parse(`2027-01-14T${time}Z`);
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

async function createFormatters(language = 'en', uses24HourClock = false) {
  const { t } = await createI18n(language);
  return { ...createDateFormatters(t), ...createTimeFormatters(t, uses24HourClock), ...createAlmanacNames(t) };
}

test.each([
  ['en', false, '06:34:30', '6:35 AM'],
  ['en', false, '00:05:00', '12:05 AM'],
  ['en', false, '12:05:00', '12:05 PM'],
  ['en', true, '18:01:29', '18:01'],
  ['ta', false, '06:35:00', 'காலை 6:35'],
  ['ta', false, '23:14:00', 'இரவு 11:14'],
])(
  'formatTime in %s with uses24HourClock %s formats %s as %s',
  async (language, uses24HourClock, time, expectedText) => {
    const { formatTime } = await createFormatters(language, uses24HourClock);
    expect(normalizeSpaces(formatTime(parseUtcTime(time), 'UTC'))).toBe(expectedText);
  },
);

test('formatTimeOnDate names the date when rounding crosses midnight', async () => {
  const { formatTimeOnDate } = await createFormatters();
  expect(normalizeSpaces(formatTimeOnDate(parseUtcTime('23:59:40'), 'UTC', '2027-01-14'))).toBe('15 Jan, 12:00 AM');
});

test.each([
  ['13:44', '15:09', '1:44 – 3:09 PM'],
  ['10:52', '12:18', '10:52 AM – 12:18 PM'],
])('formatTimeRange formats %s to %s as %s', async (start, end, expectedText) => {
  const { formatTimeRange } = await createFormatters();
  expect(normalizeSpaces(formatTimeRange({ start: parseUtcTime(start), end: parseUtcTime(end) }, 'UTC'))).toBe(
    expectedText,
  );
});

test.each([
  [130, '2 h 10 min'],
  [119.6, '2 h'],
  [10, '10 min'],
])('formatDuration formats %d minutes as %s', async (minutes, expectedText) => {
  const { formatDuration } = await createFormatters();
  expect(normalizeSpaces(formatDuration(minutes * MINUTE_MS))).toBe(expectedText);
});

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-16', 'Sat, 16 Jan'],
  ['2026-12-31', 'Thu, 31 Dec 2026'],
])('formatRelativeDate formats %s as %s on 2027-01-14', async (date, expectedText) => {
  expect(normalizeSpaces((await createFormatters()).formatRelativeDate(date, '2027-01-14'))).toBe(expectedText);
});

test.each([
  [6, 'Shukla Shashthi'],
  [15, 'Purnima'],
  [16, 'Krishna Pratipada'],
  [30, 'Amavasya'],
])('getFullTithiName(%i) returns %s', async (tithiIndex, expectedName) => {
  expect((await createFormatters()).getFullTithiName(tithiIndex)).toBe(expectedName);
});

test('formatSignPosition does not round into the next sign', async () => {
  expect((await createFormatters()).formatSignPosition(359.9999)).toBe('Meena 29° 59′');
});

test.each([
  ['2027-01-14', 'Asia/Kolkata', 'IST, UTC+5:30'],
  ['1903-01-14', 'Asia/Kolkata', 'MMT, UTC+5:21:10'],
  ['2027-07-14', 'America/New_York', 'EDT, UTC−4'],
  ['2027-01-14', 'Asia/Kathmandu', 'UTC+5:45'],
])('formatZoneName on %s in %s returns %s', (date, timeZone, expectedName) => {
  expect(formatZoneName(Date.parse(date), timeZone)).toBe(expectedName);
});
