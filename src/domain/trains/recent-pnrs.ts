import { z } from 'zod';

import { addDays, type IsoDate } from '@/domain/time';

import { bookingSchema } from './booking';

const MAX_RECENT_PNR_COUNT = 20;

/** The longest runs arrive on the fourth day after their departure. */
const MAX_JOURNEY_DAY_COUNT = 4;

/** Keeps a PNR available on a train that runs late. */
const DELAY_MARGIN_DAY_COUNT = 1;

export const recentPnrSchema = z.object({
  pnr: z.string(),
  booking: bookingSchema,
  fetchedAt: z.iso.datetime(),
  /** `null` when the timetable was not available. */
  arrivalDate: z.iso.date().nullable(),
});

export type RecentPnr = z.infer<typeof recentPnrSchema>;

/** Last checked first. */
export function sortRecentPnrs(recentPnrs: RecentPnr[]): RecentPnr[] {
  return [...recentPnrs].sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt));
}

export function removeRecentPnr(recentPnrs: RecentPnr[], pnr: string): RecentPnr[] {
  return recentPnrs.filter((recentPnr) => recentPnr.pnr !== pnr);
}

/** Inserts `recentPnr` in order, replacing an earlier result for the same PNR. */
export function addRecentPnr(recentPnrs: RecentPnr[], recentPnr: RecentPnr): RecentPnr[] {
  return sortRecentPnrs([recentPnr, ...removeRecentPnr(recentPnrs, recentPnr.pnr)]).slice(0, MAX_RECENT_PNR_COUNT);
}

function getLastValidDate({ booking, arrivalDate }: RecentPnr): IsoDate {
  return addDays(arrivalDate ?? addDays(booking.journeyDate, MAX_JOURNEY_DAY_COUNT), DELAY_MARGIN_DAY_COUNT);
}

/** `today` is the date in RAIL_TIME_ZONE. */
export function removeExpiredPnrs(recentPnrs: RecentPnr[], today: IsoDate): RecentPnr[] {
  return recentPnrs.filter((recentPnr) => today <= getLastValidDate(recentPnr));
}
