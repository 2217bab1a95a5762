import { addDays, type IsoDate, type LocalTime } from '@/domain/time';

import type { Booking } from './booking';
import type { Timetable } from './timetable';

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
