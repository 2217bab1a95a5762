import { MINUTE_MS, toLocalTime } from '@/domain/time';
import { computeCityTime, getPreviewInstant } from '@/domain/world-clock';

test.each([
  ['America/New_York', '2027-03-14T06:59Z', -630],
  ['America/New_York', '2027-03-14T07:00Z', -570],
  ['Asia/Kathmandu', '2027-01-14T00:00Z', 15],
  ['Australia/Adelaide', '2027-01-14T00:00Z', 300],
  ['Pacific/Chatham', '2027-07-14T00:00Z', 435],
])('%s at %s is %i minutes from India', (timeZone, isoInstant, expectedMinutes) => {
  const { offsetFromDeviceMs } = computeCityTime({ lat: 0, lon: 0, timeZone }, Date.parse(isoInstant), 'Asia/Kolkata');
  expect(offsetFromDeviceMs / MINUTE_MS).toBe(expectedMinutes);
});

test.each([
  ['2027-06-21T00:00+02:00', true],
  ['2027-12-21T12:00+01:00', false],
])('in Tromsø at %s isDaytime is %s', (isoInstant, expectedResult) => {
  const tromso = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
  expect(computeCityTime(tromso, Date.parse(isoInstant), 'UTC').isDaytime).toBe(expectedResult);
});

test.each([
  [0, '09:56'],
  [1, '10:00'],
  [20, '19:30'],
])('preview step %i from 09:56 in a 45-minute zone is %s', (stepIndex, expectedTime) => {
  const instant = getPreviewInstant(Date.parse('2027-01-14T09:56+05:45'), stepIndex, 'Asia/Kathmandu');
  expect(toLocalTime(instant, 'Asia/Kathmandu')).toBe(expectedTime);
});
