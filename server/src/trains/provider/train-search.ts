import { z } from 'zod';

import { createRowListSchema, optionalTextSchema, textSchema } from '@/feeds/upstream';
import { trainNumberSchema, type TrainSummary } from '@/trains/schemas';

import { buildStation } from './fields';

const rowSchema = z.object({
  number: trainNumberSchema,
  name: textSchema,
  source: optionalTextSchema,
  sourceName: optionalTextSchema,
  // Clients read `dest`; the published schema calls it `destination`.
  dest: optionalTextSchema,
  destName: optionalTextSchema,
  destination: optionalTextSchema,
  destinationName: optionalTextSchema,
});

function toTrainSummary(row: z.infer<typeof rowSchema>): TrainSummary {
  const destinationCode = row.dest ?? row.destination;
  return {
    number: row.number,
    name: row.name,
    origin: row.source === null ? null : buildStation(row.source, row.sourceName),
    destination: destinationCode === null ? null : buildStation(destinationCode, row.destName ?? row.destinationName),
  };
}

/** The `data` of `GET /lookup/search/trains`. */
export const trainSearchDataSchema = createRowListSchema(rowSchema.transform(toTrainSummary));
