import type { GeoLocation } from '@/domain/places';
import { containsInstant, floorToMinute, type Instant, type Interval, MINUTE_MS } from '@/domain/time';

import { toRadians } from './angles';
import { computeSkyPosition, type SkyBody } from './ephemeris';

export const SKY_EVENTS = ['sunrise', 'sunset', 'moonrise', 'moonset'] as const;
export type SkyEvent = (typeof SKY_EVENTS)[number];

export type SkyEventTime = { event: SkyEvent; instant: Instant };

/** Upper bounds on the Earth's rotation and on each body's motion in declination, in degrees a minute. */
const MAX_ROTATION_RATE = 0.251;
const MAX_DECLINATION_RATES = { sun: 0.0003, moon: 0.006 };

export function getEventBody(event: SkyEvent): SkyBody {
  return event === 'sunrise' || event === 'sunset' ? 'sun' : 'moon';
}

export function isRise(event: SkyEvent): boolean {
  return event === 'sunrise' || event === 'moonrise';
}

/**
 * Yields each rise and set of `body` in `interval`, in order.
 *
 * A step lasts as many whole minutes as the body needs at least to reach the horizon. A crossing is therefore always
 * interpolated between the same two minutes, and its time does not depend on where the search starts.
 */
export function* generateSkyEvents(body: SkyBody, interval: Interval, place: GeoLocation): Generator<SkyEventTime> {
  const maxAltitudeRate = MAX_ROTATION_RATE * Math.cos(toRadians(place.lat)) + MAX_DECLINATION_RATES[body];
  let time = floorToMinute(interval.start);
  let altitude = computeSkyPosition(body, time, place).altitude;
  while (time < interval.end) {
    const stepMs = Math.max(1, Math.floor(Math.abs(altitude) / maxAltitudeRate)) * MINUTE_MS;
    const nextAltitude = computeSkyPosition(body, time + stepMs, place).altitude;
    const wasUp = altitude > 0;
    const isUp = nextAltitude > 0;
    if (wasUp !== isUp) {
      const instant = Math.floor(time + (stepMs * altitude) / (altitude - nextAltitude));
      if (containsInstant(interval, instant)) yield { event: isUp ? `${body}rise` : `${body}set`, instant };
    }
    time += stepMs;
    altitude = nextAltitude;
  }
}

/** Returns the first `event` in `interval`, or `null` when there is none. */
export function findSkyEvent(event: SkyEvent, interval: Interval, place: GeoLocation): Instant | null {
  for (const candidate of generateSkyEvents(getEventBody(event), interval, place)) {
    if (candidate.event === event) return candidate.instant;
  }
  return null;
}
