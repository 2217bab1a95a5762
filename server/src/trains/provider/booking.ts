import { z } from 'zod';

import { createOptionalSchema, createRowListSchema, optionalTextSchema, textSchema } from '@/feeds/upstream';
import { bookingSchema, trainNumberSchema } from '@/trains/schemas';

import { providerStationSchema } from './fields';
import { passengerRowSchema } from './passenger';

const optionalStationSchema = createOptionalSchema(providerStationSchema);

const chartingSchema = z.object({ isPrepared: createOptionalSchema(z.boolean()), status: optionalTextSchema });

/** The nested shape has the date and class in `train`, and the flat shape has them in `journey`. */
const dataSchema = z.object({
  train: z.object({
    number: trainNumberSchema,
    name: textSchema,
    source: optionalStationSchema,
    destination: optionalStationSchema,
    boardingPoint: optionalStationSchema,
    reservationUpto: optionalStationSchema,
    journeyDate: optionalTextSchema,
    journeyClass: optionalTextSchema,
  }),
  journey: createOptionalSchema(z.object({ date: optionalTextSchema, class: optionalTextSchema })),
  charting: createOptionalSchema(chartingSchema),
  passengers: createRowListSchema(passengerRowSchema),
});

function isChartPrepared({ isPrepared, status }: z.infer<typeof chartingSchema>): boolean | null {
  if (isPrepared !== null) return isPrepared;
  if (status === null || !/\bprepared\b/i.test(status)) return null;
  return !/\bnot\b/i.test(status);
}

function mergeShapes({ train, journey, charting, passengers }: z.infer<typeof dataSchema>): unknown {
  return {
    trainNumber: train.number,
    trainName: train.name,
    from: train.boardingPoint ?? train.source,
    to: train.reservationUpto ?? train.destination,
    journeyDate: train.journeyDate ?? journey?.date,
    classCode: train.journeyClass ?? journey?.class ?? null,
    isChartPrepared: charting === null ? null : isChartPrepared(charting),
    passengers,
  };
}

/** The `data` of `GET /pnr/{pnr}`. It fails when neither shape supplies the stations or the date. */
export const bookingDataSchema = dataSchema.transform(mergeShapes).pipe(bookingSchema);
