import { computeSkyPosition } from '@/domain/almanac';
import type { GeoLocation } from '@/domain/places';
import { getUtcOffsetMs, type Instant, type IsoDate, type LocalTime, toLocalDate, toLocalTime } from '@/domain/time';

/** `offsetFromDeviceMs` is positive when the city's clocks are ahead of the device's. */
type CityTime = { date: IsoDate; time: LocalTime; offsetFromDeviceMs: number; isDaytime: boolean };

export function computeCityTime(city: GeoLocation, instant: Instant, deviceTimeZone: string): CityTime {
  return {
    date: toLocalDate(instant, city.timeZone),
    time: toLocalTime(instant, city.timeZone),
    offsetFromDeviceMs: getUtcOffsetMs(instant, city.timeZone) - getUtcOffsetMs(instant, deviceTimeZone),
    isDaytime: computeSkyPosition('sun', instant, city).altitude > 0,
  };
}
