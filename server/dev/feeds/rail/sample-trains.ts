// The timetables are model-written approximations of real trains, for development only.
import type { Station } from '@/trains/schemas';
import { MINUTES_PER_DAY, toMinutes } from '@/trains/stop-time';

import stationNames from './stations.json';
import trainDefinitions from './trains.json';

/** A stop's `time` is its arrival, or the departure at the origin. */
type TrainDefinition = (typeof trainDefinitions)[number];

/** Minutes count from the midnight before the train leaves its origin. */
export type SampleStop = { station: Station; arrivalMinute: number; departureMinute: number; distanceKm: number };

export type SampleTrain = { number: string; name: string; runDays: string[]; classes: string[]; stops: SampleStop[] };

export const STATION_NAMES: Record<string, string> = stationNames;

export function getStation(code: string): Station {
  const name = STATION_NAMES[code];
  if (name === undefined) throw new RangeError(`code must be a key of stations.json, received ${code}`);
  return { code, name };
}

export function getEndpoints({ number, stops }: SampleTrain): { origin: SampleStop; terminus: SampleStop } {
  const origin = stops.at(0);
  const terminus = stops.at(-1);
  if (!origin || !terminus) throw new RangeError(`train ${number} has no stops`);
  return { origin, terminus };
}

function buildOutboundTrain({ number, name, runDays, classes, stops: stopDefinitions }: TrainDefinition): SampleTrain {
  const stops: SampleStop[] = [];
  for (const { code, time, haltMinutes, distanceKm } of stopDefinitions) {
    const previousDepartureMinute = stops.at(-1)?.departureMinute ?? 0;
    let arrivalMinute = toMinutes({ time, dayOffset: 0 });
    while (arrivalMinute < previousDepartureMinute) arrivalMinute += MINUTES_PER_DAY;
    stops.push({ station: getStation(code), arrivalMinute, departureMinute: arrivalMinute + haltMinutes, distanceKm });
  }
  return { number, name, runDays, classes, stops };
}

/** Runs the route of `outbound` in reverse, with the same running and halt times. */
function buildReturnTrain(
  outbound: SampleTrain,
  { number, name, departure }: TrainDefinition['returnTrain'],
): SampleTrain {
  const { terminus } = getEndpoints(outbound);
  const mirrorMinute = toMinutes({ time: departure, dayOffset: 0 }) + terminus.arrivalMinute;
  const stops = outbound.stops.toReversed().map((stop) => ({
    station: stop.station,
    arrivalMinute: mirrorMinute - stop.departureMinute,
    departureMinute: mirrorMinute - stop.arrivalMinute,
    distanceKm: terminus.distanceKm - stop.distanceKm,
  }));
  return { ...outbound, number, name, stops };
}

export const SAMPLE_TRAINS: SampleTrain[] = trainDefinitions.flatMap((definition) => {
  const outbound = buildOutboundTrain(definition);
  return [outbound, buildReturnTrain(outbound, definition.returnTrain)];
});

export function findSampleTrain(trainNumber: string): SampleTrain | undefined {
  return SAMPLE_TRAINS.find((train) => train.number === trainNumber);
}
