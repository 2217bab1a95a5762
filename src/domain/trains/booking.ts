import { z } from 'zod';

import { stationSchema } from './stations';

const reservationSchema = z.object({
  code: z.string(),
  text: z.string(),
  queuePosition: z.int().nullable(),
  coach: z.string().nullable(),
  berthNumber: z.int().nullable(),
  berthCode: z.string().nullable(),
});

const passengerSchema = z.object({
  number: z.int(),
  bookingStatus: reservationSchema.nullable(),
  currentStatus: reservationSchema.nullable(),
});

export const bookingSchema = z.object({
  trainNumber: z.string(),
  trainName: z.string(),
  from: stationSchema,
  to: stationSchema,
  /** The date of departure from `from`. */
  journeyDate: z.iso.date(),
  classCode: z.string().nullable(),
  isChartPrepared: z.boolean().nullable(),
  passengers: z.array(passengerSchema),
});

export type Reservation = z.infer<typeof reservationSchema>;
export type Passenger = z.infer<typeof passengerSchema>;
export type Booking = z.infer<typeof bookingSchema>;

const RESERVATION_KINDS = [
  { kind: 'confirmed', codes: ['CNF'] },
  { kind: 'sharedBerth', codes: ['RAC'] },
  { kind: 'waitlisted', codes: ['WL', 'GNWL', 'PQWL', 'RLWL', 'RSWL', 'RQWL'] },
  { kind: 'tatkalWaitlisted', codes: ['TQWL', 'CKWL'] },
  { kind: 'cancelled', codes: ['CAN'] },
  { kind: 'modified', codes: ['MOD'] },
  { kind: 'bookingClosed', codes: ['REGRET'] },
  { kind: 'moved', codes: ['RELEASED'] },
  { kind: 'childWithoutSeat', codes: ['NOSB'] },
] as const;

export type ReservationKind = (typeof RESERVATION_KINDS)[number]['kind'];

const BERTH_CLASS_CODES = ['1A', '2A', '3A', '3E', 'FC', 'SL'] as const;
const SEAT_CLASS_CODES = ['CC', 'EC', 'EA', '2S', 'EV', 'VC', 'VS'] as const;
const CLASS_CODES = [...BERTH_CLASS_CODES, ...SEAT_CLASS_CODES];
const BERTH_CODES = ['LB', 'MB', 'UB', 'SL', 'SM', 'SU'] as const;

/** Returns `undefined` for an unknown status `code`, which is shown unchanged. */
export function findReservationKind(code: string): ReservationKind | undefined {
  return RESERVATION_KINDS.find(({ codes }) => codes.some((knownCode) => knownCode === code))?.kind;
}

export function isKnownClassCode(code: string): code is (typeof CLASS_CODES)[number] {
  return CLASS_CODES.some((knownCode) => knownCode === code);
}

export function isKnownBerthCode(code: string): code is (typeof BERTH_CODES)[number] {
  return BERTH_CODES.some((knownCode) => knownCode === code);
}

export function isSeatClass(classCode: string | null): boolean {
  return SEAT_CLASS_CODES.some((knownCode) => knownCode === classCode);
}
