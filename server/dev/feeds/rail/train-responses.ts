// The sample trains in the provider's wire format.
import { MINUTE_MS } from '@/feeds/durations';
import { WEEKDAY_NAMES } from '@/trains/provider/fields';
import { MAJOR_CITIES } from '@/trains/station-aliases';
import { MINUTES_PER_DAY } from '@/trains/stop-time';

import { getEndpoints, getStation, SAMPLE_TRAINS, type SampleStop, type SampleTrain } from './sample-trains';

type BetweenQuery = { from: string; to: string; date?: string; byCity: boolean };

function formatTime(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

function getDayNumber(minute: number): number {
  return Math.floor(minute / MINUTES_PER_DAY) + 1;
}

export function buildSearchData(query: string, limit: number): object[] {
  const rows = SAMPLE_TRAINS.map((train) => {
    const { origin, terminus } = getEndpoints(train);
    return {
      number: train.number,
      name: train.name,
      source: origin.station.code,
      sourceName: origin.station.name,
      dest: terminus.station.code,
      destName: terminus.station.name,
    };
  });
  return rows.filter((row) => `${row.number} ${row.name}`.toLowerCase().includes(query.toLowerCase())).slice(0, limit);
}

export function buildScheduleData(train: SampleTrain): object {
  const { stops, ...trainFields } = train;
  const { origin, terminus } = getEndpoints(train);
  return {
    train: {
      ...trainFields,
      source: origin.station,
      destination: terminus.station,
      distance: terminus.distanceKm,
      duration: terminus.arrivalMinute - origin.departureMinute,
      totalHalts: stops.length,
    },
    route: stops.map((stop, index) => ({
      sequence: index + 1,
      station: stop.station,
      isHalt: true,
      distance: stop.distanceKm,
      ...(stop !== origin && { arrival: formatTime(stop.arrivalMinute), arrivalDay: getDayNumber(stop.arrivalMinute) }),
      ...(stop !== terminus && {
        departure: formatTime(stop.departureMinute),
        departureDay: getDayNumber(stop.departureMinute),
      }),
    })),
  };
}

function findStop({ stops }: SampleTrain, code: string, byCity: boolean): SampleStop | undefined {
  const city = byCity ? MAJOR_CITIES.find(({ stationCodes }) => stationCodes.includes(code)) : undefined;
  return (
    stops.find(({ station }) => station.code === code) ??
    stops.find(({ station }) => city?.stationCodes.includes(station.code))
  );
}

function departsOnDate({ runDays }: SampleTrain, stop: SampleStop, date: string): boolean {
  const originWeekday = (new Date(date).getUTCDay() - (getDayNumber(stop.departureMinute) - 1) + 7) % 7;
  return runDays.some((name) => name === WEEKDAY_NAMES[originWeekday]);
}

function buildBetweenRow({ number, name, runDays }: SampleTrain, from: SampleStop, to: SampleStop): object {
  return {
    train: { number, name, runDays },
    from: { ...from.station, departure: formatTime(from.departureMinute), day: getDayNumber(from.departureMinute) },
    to: { ...to.station, arrival: formatTime(to.arrivalMinute), day: getDayNumber(to.arrivalMinute) },
    distance: to.distanceKm - from.distanceKm,
    duration: to.arrivalMinute - from.departureMinute,
  };
}

export function buildBetweenData({ from, to, date, byCity }: BetweenQuery): object {
  const trains = SAMPLE_TRAINS.flatMap((train) => {
    const fromStop = findStop(train, from, byCity);
    const toStop = findStop(train, to, byCity);
    if (!fromStop || !toStop || fromStop.distanceKm >= toStop.distanceKm) return [];
    return date === undefined || departsOnDate(train, fromStop, date) ? [buildBetweenRow(train, fromStop, toStop)] : [];
  });
  return { from: getStation(from), to: getStation(to), trains, count: trains.length };
}
