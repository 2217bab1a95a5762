import { getLocalNoon } from '@/domain/almanac';
import type { GeoLocation } from '@/domain/places';
import { getUtcOffsetMs, type IsoDate } from '@/domain/time';
import { useDeviceTimeZone } from '@/platform';

import { formatZoneName } from './zone-formatters';

/** Returns the name of the place's zone on `date`, or `null` when the device's clock reads the same. */
export function useForeignZoneName(date: IsoDate, place: GeoLocation): string | null {
  const deviceTimeZone = useDeviceTimeZone();
  const noon = getLocalNoon(date, place);
  // Offsets are compared instead of names, because a device can report an alias such as Asia/Calcutta.
  const isDeviceOffset = getUtcOffsetMs(noon, place.timeZone) === getUtcOffsetMs(noon, deviceTimeZone);
  return isDeviceOffset ? null : formatZoneName(noon, place.timeZone);
}
