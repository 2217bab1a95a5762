// The sample bookings in the provider's two wire formats.
import { DAY_MS, HOUR_MS } from '@/feeds/durations';

import { SAMPLE_BOOKINGS, type SamplePassenger } from './sample-bookings';
import { findSampleTrain, getEndpoints } from './sample-trains';

const INDIA_UTC_OFFSET_MS = 5.5 * HOUR_MS;

type StatusFields = { formatted: string; status?: string; coachId?: string; berthNo?: number; berthCode?: string };

function buildStatusFields(formatted: string): StatusFields {
  const [status, coachId, berthNumber, berthCode] = formatted.split('/');
  if (berthNumber === undefined) return { formatted, status };
  return { formatted, status, coachId, berthNo: Number(berthNumber), berthCode };
}

function buildFlags(currentStatus: string): object {
  return {
    isConfirmed: currentStatus.startsWith('CNF'),
    isRAC: currentStatus.startsWith('RAC'),
    isWaitlisted: currentStatus.includes('WL'),
    isCancelled: currentStatus.startsWith('CAN'),
  };
}

function buildNestedPassenger({ booking, current }: SamplePassenger, index: number): object {
  return {
    serialNumber: index + 1,
    booking: buildStatusFields(booking),
    current: buildStatusFields(current),
    ...buildFlags(current),
  };
}

function buildFlatPassenger({ booking, current }: SamplePassenger, index: number): object {
  const { status, coachId, berthNo, berthCode } = buildStatusFields(current);
  return {
    passengerNumber: index + 1,
    bookingStatus: booking,
    currentStatus: status,
    coach: coachId,
    berthNumber: berthNo,
    berthCode,
    ...buildFlags(current),
  };
}

/** Returns `null` when `pnrNumber` is not a sample. */
export function buildPnrData(pnrNumber: string): object | null {
  const booking = SAMPLE_BOOKINGS[pnrNumber];
  const sampleTrain = booking && findSampleTrain(booking.trainNumber);
  if (!booking || !sampleTrain) return null;

  const { origin, terminus } = getEndpoints(sampleTrain);
  const train = {
    number: sampleTrain.number,
    name: sampleTrain.name,
    source: origin.station,
    destination: terminus.station,
    boardingPoint: origin.station,
    reservationUpto: terminus.station,
  };
  const date = new Date(Date.now() + INDIA_UTC_OFFSET_MS + booking.daysUntilJourney * DAY_MS)
    .toISOString()
    .slice(0, 10);
  const isPrepared = booking.daysUntilJourney === 0;
  const status = isPrepared ? 'Chart Prepared' : 'Chart Not Prepared';

  if (booking.shape === 'flat') {
    const passengers = booking.passengers.map(buildFlatPassenger);
    return { pnrNumber, train, journey: { date, class: booking.classCode }, charting: { status }, passengers };
  }
  return {
    pnrNumber,
    train: { ...train, journeyDate: date, journeyClass: booking.classCode },
    charting: { status, isPrepared },
    passengers: booking.passengers.map(buildNestedPassenger),
  };
}
