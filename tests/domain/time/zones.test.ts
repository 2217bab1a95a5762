import fc from 'fast-check';
import fullTable from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone';

import { getUtcOffsetMs, isTimeZone, MINUTE_MS } from '@/domain/time';

test('the trimmed table gives the offsets of the full table in every zone', () => {
  const range = { min: Date.parse('1899-12-01'), max: Date.parse('2101-02-01') };
  const instants = [range.min, range.max, ...fc.sample(fc.noBias(fc.integer(range)), { seed: 1, numRuns: 200 })];

  const mismatchedZones = fullTable.zones
    .map((packedZone) => new moment.tz.Zone(packedZone))
    .filter((zone) =>
      instants.some(
        (instant) => Math.abs(getUtcOffsetMs(instant, zone.name) + zone.utcOffset(instant) * MINUTE_MS) > 1,
      ),
    );

  expect(mismatchedZones.map((zone) => zone.name)).toEqual([]);
});

test('isTimeZone accepts the older name that some phones report', () => {
  expect(isTimeZone('Asia/Calcutta')).toBe(true);
});
