// The rail entities as the app receives them. All times are Indian Standard Time.
import { z } from 'zod';

export const trainNumberSchema = z.string().regex(/^\d{5}$/);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const stationSchema = z.object({ code: z.string(), name: z.string() }).meta({ id: 'Station' });

const weekdaysSchema = z.array(z.int().min(0).max(6));

const stopTimeSchema = z
  .object({ time: timeSchema, dayOffset: z.int().describe('Days after the first departure; 0 on the same day') })
  .meta({ id: 'StopTime' });

export const trainSummarySchema = z
  .object({
    number: trainNumberSchema,
    name: z.string(),
    origin: z.union([stationSchema, z.null()]),
    destination: z.union([stationSchema, z.null()]),
  })
  .meta({ id: 'TrainSummary' });

export const directTrainSchema = z
  .object({
    number: trainNumberSchema,
    name: z.string(),
    from: stationSchema,
    to: stationSchema,
    departureTime: timeSchema,
    arrival: stopTimeSchema,
    durationMinutes: z.int(),
    runningDays: weekdaysSchema.describe('Weekdays of departure from `from`; 0 is Sunday. Empty when unknown'),
  })
  .meta({ id: 'DirectTrain' });

const trainStopSchema = z
  .object({
    station: stationSchema,
    arrival: z.union([stopTimeSchema, z.null()]),
    departure: z.union([stopTimeSchema, z.null()]),
    distanceKm: z.number().nullable(),
    platform: z.string().nullable(),
  })
  .meta({ id: 'TrainStop' });

export const timetableSchema = z
  .object({
    number: trainNumberSchema,
    name: z.string(),
    runningDays: weekdaysSchema.describe('Weekdays of departure from the origin; 0 is Sunday. Empty when unknown'),
    durationMinutes: z.int().nullable(),
    classCodes: z.array(z.string()),
    stops: z.array(trainStopSchema),
  })
  .meta({ id: 'Timetable' });

const reservationSchema = z
  .object({
    code: z.string().describe('The status code, such as CNF, RAC or GNWL'),
    text: z.string().describe('The status as the railway prints it, such as CNF/A2/10/UB/GN'),
    queuePosition: z.int().nullable(),
    coach: z.string().nullable(),
    berthNumber: z.int().nullable(),
    berthCode: z.string().nullable(),
  })
  .meta({ id: 'Reservation' });

const passengerSchema = z
  .object({
    number: z.int(),
    bookingStatus: z.union([reservationSchema, z.null()]),
    currentStatus: z.union([reservationSchema, z.null()]),
  })
  .meta({ id: 'Passenger' });

export const bookingSchema = z
  .object({
    trainNumber: trainNumberSchema,
    trainName: z.string(),
    from: stationSchema,
    to: stationSchema,
    journeyDate: z.iso.date(),
    classCode: z.string().nullable(),
    isChartPrepared: z.boolean().nullable(),
    passengers: z.array(passengerSchema),
  })
  .meta({ id: 'Booking' });

export type Station = z.infer<typeof stationSchema>;
export type StopTime = z.infer<typeof stopTimeSchema>;
export type TrainSummary = z.infer<typeof trainSummarySchema>;
export type DirectTrain = z.infer<typeof directTrainSchema>;
export type TrainStop = z.infer<typeof trainStopSchema>;
export type Timetable = z.infer<typeof timetableSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
export type Passenger = z.infer<typeof passengerSchema>;
export type Booking = z.infer<typeof bookingSchema>;
