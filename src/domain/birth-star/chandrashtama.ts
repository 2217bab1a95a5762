import { memoize } from '@/domain/memoize';
import { getCivilDay, type Interval, type IsoDate } from '@/domain/time';

import { findUpcomingSpan } from './spans';

export type Chandrashtama = Interval & { overlapsDate: boolean };

const SIGN_COUNT = 12;

/** The eighth sign, counted inclusively, is seven signs ahead. */
const EIGHTH_SIGN_OFFSET = 7;

function computeChandrashtama(birthMoonSignIndex: number, date: IsoDate, timeZone: string): Chandrashtama {
  const civilDay = getCivilDay(date, timeZone);
  const eighthSignIndex = ((birthMoonSignIndex - 1 + EIGHTH_SIGN_OFFSET) % SIGN_COUNT) + 1;
  const { start, end } = findUpcomingSpan('moonSign', eighthSignIndex, civilDay.start);
  return { start, end, overlapsDate: start < civilDay.end };
}

/** Returns the Moon's transit of the eighth sign from the birth sign that overlaps `date`, or else the next one. */
export const findChandrashtama = memoize(computeChandrashtama, (birthMoonSignIndex, date, timeZone) =>
  [birthMoonSignIndex, date, timeZone].join(),
);
