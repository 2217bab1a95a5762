import { z } from 'zod';

import { stationSchema } from './stations';

/** The zone of every railway date and time. */
export const RAIL_TIME_ZONE = 'Asia/Kolkata';

/** `dayOffset` counts days from the train's departure at its origin. */
const stopTimeSchema = z.object({ time: z.iso.time({ precision: -1 }), dayOffset: z.int() });

const trainStopSchema = z.object({
  station: stationSchema,
  arrival: stopTimeSchema.nullable(),
  departure: stopTimeSchema.nullable(),
  distanceKm: z.number().nullable(),
  platform: z.string().nullable(),
});

export const trainSchema = z.object({ number: z.string(), name: z.string() });

const timetableSchema = trainSchema.extend({
  runningDays: z.array(z.int()),
  durationMinutes: z.int().nullable(),
  classCodes: z.array(z.string()),
  stops: z.array(trainStopSchema),
});

export const fetchedTimetableSchema = z.object({ timetable: timetableSchema, fetchedAt: z.iso.datetime() });

export type StopTime = z.infer<typeof stopTimeSchema>;
export type TrainStop = z.infer<typeof trainStopSchema>;
export type Train = z.infer<typeof trainSchema>;
export type Timetable = z.infer<typeof timetableSchema>;
export type FetchedTimetable = z.infer<typeof fetchedTimetableSchema>;

export type TimelineRow = {
  stop: TrainStop;
  /** The day on which the train reaches the stop. */
  dayOffset: number;
  startsNewDay: boolean;
  isOrigin: boolean;
  isTerminus: boolean;
};

export function buildTimeline(stops: readonly TrainStop[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const [index, stop] of stops.entries()) {
    const previousDayOffset = rows[index - 1]?.dayOffset ?? 0;
    const dayOffset = (stop.arrival ?? stop.departure)?.dayOffset ?? previousDayOffset;
    rows.push({
      stop,
      dayOffset,
      startsNewDay: dayOffset > previousDayOffset,
      isOrigin: index === 0,
      isTerminus: index === stops.length - 1,
    });
  }
  return rows;
}
