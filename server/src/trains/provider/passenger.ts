import { z } from 'zod';

import { createOptionalSchema, optionalTextSchema } from '@/feeds/upstream';
import type { Passenger, Reservation } from '@/trains/schemas';

/** Matches `CNF/A2/10/UB/GN` and `RAC/S4/31`. The last part of a status can be a quota, so berth codes are listed. */
const BERTH_PATTERN = /^[A-Z]+\/(?<coach>[A-Z]+\d*)\/(?<berthNumber>[1-9]\d*)(\/(?<berthCode>LB|MB|UB|SL|SM|SU)\b)?/;

/** Matches `GNWL/19` and `RAC 2`. */
const QUEUE_PATTERN = /^(RAC|[A-Z]*WL)[/ ]*(?<queuePosition>[1-9]\d*)/;

const optionalNumberSchema = createOptionalSchema(z.coerce.number().int().positive());
const optionalFlagSchema = createOptionalSchema(z.boolean());

const statusSchema = z.object({
  status: optionalTextSchema,
  formatted: optionalTextSchema,
  coachId: optionalTextSchema,
  berthNo: optionalNumberSchema,
  berthCode: optionalTextSchema,
});

const flagsSchema = z.object({
  isCancelled: optionalFlagSchema,
  isConfirmed: optionalFlagSchema,
  isRAC: optionalFlagSchema,
  isWaitlisted: optionalFlagSchema,
});

const nestedRowSchema = flagsSchema.extend({
  serialNumber: z.int(),
  booking: createOptionalSchema(statusSchema),
  current: createOptionalSchema(statusSchema),
});

const flatRowSchema = flagsSchema.extend({
  passengerNumber: z.int(),
  bookingStatus: optionalTextSchema,
  currentStatus: optionalTextSchema,
  coach: optionalTextSchema,
  berthNumber: optionalNumberSchema,
  berthCode: optionalTextSchema,
});

type StatusFields = Partial<z.infer<typeof statusSchema>>;
type Flags = z.infer<typeof flagsSchema>;

function getFlaggedCode(flags: Flags): string | null {
  if (flags.isCancelled) return 'CAN';
  if (flags.isConfirmed) return 'CNF';
  if (flags.isRAC) return 'RAC';
  return flags.isWaitlisted ? 'WL' : null;
}

/** Takes each value from its own field, and otherwise from the status text. */
function toReservation({ status, formatted, coachId, berthNo, berthCode }: StatusFields): Reservation | null {
  const text = formatted ?? status;
  if (!text) return null;
  const berth = BERTH_PATTERN.exec(text)?.groups;
  const coach = coachId ?? berth?.coach ?? null;
  return {
    code: (status ?? text).replace(/\s*[/\d].*/, ''),
    text,
    queuePosition: optionalNumberSchema.parse(QUEUE_PATTERN.exec(text)?.groups?.queuePosition),
    coach,
    // Without a coach, `berthNo` may be a queue position; the provider does not document it.
    berthNumber: coach === null ? null : optionalNumberSchema.parse(berthNo ?? berth?.berthNumber),
    berthCode: berthCode ?? berth?.berthCode ?? null,
  };
}

/** The current status omits the berth code when the berth is still the booked one. */
function inheritBerthCode(current: Reservation | null, booking: Reservation | null): Reservation | null {
  if (current === null || booking === null || current.berthCode !== null) return current;
  const isSameBerth = current.coach === booking.coach && current.berthNumber === booking.berthNumber;
  return isSameBerth ? { ...current, berthCode: booking.berthCode } : current;
}

function toPassenger(number: number, flags: Flags, booking: StatusFields, current: StatusFields): Passenger {
  const bookingStatus = toReservation(booking);
  const currentStatus = toReservation(current) ?? toReservation({ ...current, status: getFlaggedCode(flags) });
  return { number, bookingStatus, currentStatus: inheritBerthCode(currentStatus, bookingStatus) };
}

/** A row of `passengers`, in the nested shape of production or the flat shape of the provider's reference. */
export const passengerRowSchema = z.union([
  nestedRowSchema.transform((row) => toPassenger(row.serialNumber, row, row.booking ?? {}, row.current ?? {})),
  flatRowSchema.transform((row) =>
    toPassenger(
      row.passengerNumber,
      row,
      { formatted: row.bookingStatus },
      { formatted: row.currentStatus, coachId: row.coach, berthNo: row.berthNumber, berthCode: row.berthCode },
    ),
  ),
]);
