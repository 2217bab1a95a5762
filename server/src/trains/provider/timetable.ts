import { z } from 'zod';

import { createOptionalSchema, createRowListSchema, optionalTextSchema, textSchema } from '@/feeds/upstream';
import { type StopTime, timeSchema, type Timetable, trainNumberSchema, type TrainStop } from '@/trains/schemas';

import { dayOffsetSchema, providerStationSchema, runningDaysSchema } from './fields';

/** The origin's arrival and the terminus's departure are either omitted or `null`. */
const routeRowSchema = z.object({
  station: providerStationSchema,
  isHalt: z.boolean(),
  arrival: createOptionalSchema(timeSchema),
  arrivalDay: createOptionalSchema(dayOffsetSchema),
  departure: createOptionalSchema(timeSchema),
  departureDay: createOptionalSchema(dayOffsetSchema),
  distance: createOptionalSchema(z.number().nonnegative()),
  platform: optionalTextSchema,
});

const trainSchema = z.object({
  number: trainNumberSchema,
  name: textSchema,
  runDays: runningDaysSchema,
  duration: createOptionalSchema(z.int().positive()),
  classes: createOptionalSchema(z.array(textSchema)),
});

function toStopTime(time: string | null, dayOffset: number | null): StopTime | null {
  return time === null || dayOffset === null ? null : { time, dayOffset };
}

function toTrainStop(row: z.infer<typeof routeRowSchema>): TrainStop {
  return {
    station: row.station,
    arrival: toStopTime(row.arrival, row.arrivalDay),
    departure: toStopTime(row.departure, row.departureDay),
    distanceKm: row.distance,
    platform: row.platform,
  };
}

/** The `data` of `GET /trains/{number}`. Its route can hold pass-through points despite `haltsOnly`. */
export const timetableDataSchema = z
  .object({ train: trainSchema, route: createRowListSchema(routeRowSchema) })
  .transform(({ train, route }): Timetable => ({
    number: train.number,
    name: train.name,
    runningDays: train.runDays,
    durationMinutes: train.duration,
    classCodes: train.classes ?? [],
    stops: route.filter((row) => row.isHalt).map(toTrainStop),
  }))
  .refine((timetable) => timetable.stops.length >= 2, { path: ['route'] });
