// The only importer of moment-timezone. Intl is not used, because Hermes on iOS rejects some IANA names.
import moment, { type MomentZone } from 'moment-timezone/moment-timezone';

import zoneTable from './data/zones.json';
import { type Instant, SECOND_MS } from './units';

moment.tz.load(zoneTable);

function getZone(timeZone: string): MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) throw new RangeError(`timeZone must be an IANA time zone name, received ${timeZone}`);
  return zone;
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Returns local time minus UTC in `timeZone` at `instant`. Historical offsets can include seconds. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const secondsWestOfUtc = Math.round(getZone(timeZone).utcOffset(instant) * 60);
  return 0 - secondsWestOfUtc * SECOND_MS;
}

/** Returns the abbreviation in use at `instant`, such as `IST`, or `null` when the zone has only a numeric one. */
export function getZoneAbbreviation(instant: Instant, timeZone: string): string | null {
  const abbreviation = getZone(timeZone).abbr(instant);
  return /^[A-Z]/.test(abbreviation) ? abbreviation : null;
}
