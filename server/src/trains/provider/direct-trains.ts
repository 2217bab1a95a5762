import { z } from 'zod';

import { createRowListSchema, textSchema } from '@/feeds/upstream';
import { type DirectTrain, timeSchema, trainNumberSchema } from '@/trains/schemas';
import { toMinutes } from '@/trains/stop-time';

import { dayOffsetSchema, providerStationSchema, runningDaysSchema } from './fields';

const rowSchema = z.object({
  train: z.object({ number: trainNumberSchema, name: textSchema, runDays: runningDaysSchema }),
  from: providerStationSchema.and(z.object({ departure: timeSchema, day: dayOffsetSchema })),
  to: providerStationSchema.and(z.object({ arrival: timeSchema, day: dayOffsetSchema })),
});

function toDirectTrain({ train, from, to }: z.infer<typeof rowSchema>): DirectTrain {
  const arrival = { time: to.arrival, dayOffset: to.day - from.day };
  return {
    number: train.number,
    name: train.name,
    from: { code: from.code, name: from.name },
    to: { code: to.code, name: to.name },
    departureTime: from.departure,
    arrival,
    durationMinutes: toMinutes(arrival) - toMinutes({ time: from.departure, dayOffset: 0 }),
    // `runDays` refers to the origin, which the train left `from.day` days earlier.
    runningDays: train.runDays.map((weekday) => (weekday + from.day) % 7).toSorted((first, second) => first - second),
  };
}

/** The `data` of `GET /trains/between/{from}/{to}`, in order of departure. */
export const directTrainsDataSchema = z
  .object({ trains: createRowListSchema(rowSchema.transform(toDirectTrain)) })
  .transform(({ trains }) =>
    trains.toSorted((first, second) => first.departureTime.localeCompare(second.departureTime)),
  );
