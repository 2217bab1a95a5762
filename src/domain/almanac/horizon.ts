import type { GeoLocation } from '@/domain/places';
import { containsInstant, floorToMinute, type Instant, type Interval, MINUTE_MS } from '@/domain/time';

import { toRadians } from './angles';
import { computeSkyPosition, type SkyBody, type SkyPosition } from './ephemeris';

export const SKY_EVENTS = ['sunrise', 'sunset', 'moonrise', 'moonset'] as const;
export type SkyEvent = (typeof SKY_EVENTS)[number];

export type SkyEventTime = { event: SkyEvent; instant: Instant };

/** Upper bounds on the Earth's rotation and on each body's motion in declination, in degrees a minute. */
const MAX_ROTATION_RATE = 0.251;
const MAX_DECLINATION_RATES = { sun: 0.0003, moon: 0.006 };

/** Bounds on the geometric altitude of a body's centre at rise and set, which varies with its distance. */
const MIN_CROSSING_ALTITUDE = -0.86;
const MAX_CROSSING_ALTITUDE = -0.8;

export function getEventBody(event: SkyEvent): SkyBody {
  return event === 'sunrise' || event === 'sunset' ? 'sun' : 'moon';
}

export function isRise(event: SkyEvent): boolean {
  return event === 'sunrise' || event === 'moonrise';
}

/** Returns a lower bound on the minutes until `body` reaches the horizon from `position`. */
function estimateMinutesToHorizon(body: SkyBody, position: SkyPosition, latitude: number): number {
  const declinationRate = MAX_DECLINATION_RATES[body];
  const altitudeRate = MAX_ROTATION_RATE * Math.cos(toRadians(latitude)) + declinationRate;
  // A body whose daily circle misses the horizon, as in polar day, reaches it only by moving in declination.
  const highestAltitude = 90 - Math.abs(latitude - position.declination);
  const lowestAltitude = Math.abs(latitude + position.declination) - 90;
  const declinationGap = Math.max(MIN_CROSSING_ALTITUDE - highestAltitude, lowestAltitude - MAX_CROSSING_ALTITUDE);
  return Math.max(Math.abs(position.altitude) / altitudeRate, declinationGap / declinationRate);
}

/**
 * Yields each rise and set of `body` in `interval`, in order.
 *
 * A step lasts as many whole minutes as the body needs at least to reach the horizon. A crossing is therefore always
 * interpolated between the same two minutes, and its time does not depend on where the search starts.
 */
export function* generateSkyEvents(body: SkyBody, interval: Interval, place: GeoLocation): Generator<SkyEventTime> {
  let time = floorToMinute(interval.start);
  let position = computeSkyPosition(body, time, place);
  while (time < interval.end) {
    const stepMs = Math.max(1, Math.floor(estimateMinutesToHorizon(body, position, place.lat))) * MINUTE_MS;
    const nextPosition = computeSkyPosition(body, time + stepMs, place);
    const wasUp = position.altitude > 0;
    const isUp = nextPosition.altitude > 0;
    if (wasUp !== isUp) {
      const instant = Math.floor(time + (stepMs * position.altitude) / (position.altitude - nextPosition.altitude));
      if (containsInstant(interval, instant)) yield { event: isUp ? `${body}rise` : `${body}set`, instant };
    }
    time += stepMs;
    position = nextPosition;
  }
}

/** Returns the first `event` in `interval`, or `null` when there is none. */
export function findSkyEvent(event: SkyEvent, interval: Interval, place: GeoLocation): Instant | null {
  for (const candidate of generateSkyEvents(getEventBody(event), interval, place)) {
    if (candidate.event === event) return candidate.instant;
  }
  return null;
}
