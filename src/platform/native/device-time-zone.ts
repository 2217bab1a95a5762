import { listIntegers } from '@/domain/arrays';
import { getUtcOffsetMs, type Instant, isTimeZone } from '@/domain/time';

/** One zone for each offset in use. The Etc zones cover the whole hours. */
const SUBSTITUTE_ZONES = [
  ...listIntegers(-14, 12).map((hoursWest) => `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`),
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Yangon',
  'Asia/Kabul',
  'Asia/Tehran',
  'Australia/Darwin',
  'Australia/Eucla',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'Pacific/Chatham',
  'Pacific/Marquesas',
];

/**
 * Returns a zone that `domain/time` accepts. A device can report an id that the bundled data lacks: a custom one such
 * as `GMT+05:30`, or a newer IANA name. Such an id is replaced by a zone whose offset at `now` is `utcOffsetMs`.
 */
export function resolveDeviceTimeZone(zoneId: string, now: Instant, utcOffsetMs: number): string {
  if (isTimeZone(zoneId)) return zoneId;
  return SUBSTITUTE_ZONES.find((zone) => getUtcOffsetMs(now, zone) === utcOffsetMs) ?? 'UTC';
}
