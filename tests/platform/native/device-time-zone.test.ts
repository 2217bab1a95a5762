import moment from 'moment-timezone';

import { getUtcOffsetMs, MINUTE_MS } from '@/domain/time';
import { resolveDeviceTimeZone } from '@/platform/native/device-time-zone';

const NOW = Date.parse('2027-01-14T00:00:00Z');

test.each(['Asia/Kolkata', 'Asia/Calcutta', 'Asia/Colombo'])('keeps the known zone %s', (zoneId) => {
  expect(resolveDeviceTimeZone(zoneId, NOW, 330 * MINUTE_MS)).toBe(zoneId);
});

test.each([
  ['GMT+05:30', 330, 'Asia/Kolkata'],
  ['GMT+0545', 345, 'Asia/Kathmandu'],
  ['IST', 330, 'Asia/Kolkata'],
  ['GMT+04:00', 240, 'Etc/GMT-4'],
  ['America/Future_City', -180, 'Etc/GMT+3'],
])('replaces the unknown zone %s at %i minutes by %s', (zoneId, offsetMinutes, expectedZone) => {
  expect(resolveDeviceTimeZone(zoneId, NOW, offsetMinutes * MINUTE_MS)).toBe(expectedZone);
});

test.each(['2027-01-14', '2027-07-14'])('has a substitute for every offset in use on %s', (date) => {
  const now = Date.parse(date);
  const offsets = [...new Set(moment.tz.names().map((zone) => getUtcOffsetMs(now, zone)))];
  expect(offsets.map((offset) => getUtcOffsetMs(now, resolveDeviceTimeZone('Unknown', now, offset)))).toEqual(offsets);
});

test('returns UTC for an offset that no zone has', () => {
  expect(resolveDeviceTimeZone('GMT+00:07', NOW, 7 * MINUTE_MS)).toBe('UTC');
});
