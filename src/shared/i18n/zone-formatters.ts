import { getUtcOffsetMs, getZoneAbbreviation, type Instant, toIsoString } from '@/domain/time';

/** Returns "UTC+5:30", "UTC−4" or, for a historical offset with seconds, "UTC+5:21:10". */
export function formatUtcOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'UTC';
  const hoursMinutesSeconds = toIsoString(Math.abs(offsetMs)).slice(11, 19);
  const magnitude = hoursMinutesSeconds.replace(/^0/, '').replace(/(:00)+$/, '');
  return `UTC${offsetMs > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns "IST, UTC+5:30", or the offset alone for a zone without an abbreviation. */
export function formatZoneName(instant: Instant, timeZone: string): string {
  const abbreviation = getZoneAbbreviation(instant, timeZone);
  const offset = formatUtcOffset(getUtcOffsetMs(instant, timeZone));
  if (abbreviation === null) return offset;
  return offset === 'UTC' ? abbreviation : `${abbreviation}, ${offset}`;
}
