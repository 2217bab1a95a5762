import { z } from 'zod';

import { toIsoString } from '@/domain/time';

/** An instant that is an ISO string in storage and epoch milliseconds in memory. */
export const instantCodec = z.codec(z.iso.datetime(), z.number(), { decode: Date.parse, encode: toIsoString });
