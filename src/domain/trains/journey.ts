import { addDays, type Interval, type IsoDate, type LocalTime, toInstant } from '@/domain/time';

import type { Booking } from './booking';
import { RAIL_TIME_ZONE, type Timetable } from './timetable';

export type JourneyTimes = { departureTime: LocalTime; arrivalDate: IsoDate; arrivalTime: LocalTime };

/** Looks up the times of `booking`, which has only a date. Returns `null` when `timetable` lacks either stop. */
export function findJourneyTimes({ from, to, journeyDate }: Booking, { stops }: Timetable): JourneyTimes | null {
  const boardingIndex = stops.findIndex((stop) => stop.station.code === from.code);
  const departure = stops[boardingIndex]?.departure;
  const arrival = stops.slice(boardingIndex + 1).find((stop) => stop.station.code === to.code)?.arrival;
  if (!departure || !arrival) return null;

  return {
    departureTime: departure.time,
    arrivalDate: addDays(journeyDate, arrival.dayOffset - departure.dayOffset),
    arrivalTime: arrival.time,
  };
}

export function getJourneyInterval(journeyDate: IsoDate, times: JourneyTimes): Interval {
  return {
    start: toInstant(`${journeyDate}T${times.departureTime}`, RAIL_TIME_ZONE),
    end: toInstant(`${times.arrivalDate}T${times.arrivalTime}`, RAIL_TIME_ZONE),
  };
}
