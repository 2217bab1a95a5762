import { computeBirthStar } from '@/domain/almanac';
import { listIntegers } from '@/domain/arrays';
import { findChandrashtama } from '@/domain/birth-star';
import { MINUTE_MS, toLocalDate } from '@/domain/time';

const TIME_ZONE = 'Asia/Kolkata';
const VRISHABHA = 2;

test.each(listIntegers(1, 12))('spans the transit of the eighth sign from birth sign %i', (birthSignIndex) => {
  const { start, end } = findChandrashtama(birthSignIndex, '2027-01-14', TIME_ZONE);
  const countSigns = (instant) => ((computeBirthStar(instant).moonSignIndex - birthSignIndex + 12) % 12) + 1;
  expect([start - MINUTE_MS, start, end - MINUTE_MS, end].map(countSigns)).toEqual([7, 8, 8, 9]);
});

test.each([
  ['2027-02-01', false, '2027-02-02'],
  ['2027-02-02', true, '2027-02-02'],
  ['2027-02-04', true, '2027-02-02'],
  ['2027-02-05', false, '2027-03-01'],
])('on %s has overlapsDate %s and starts on %s', (date, expectedOverlap, expectedStartDate) => {
  const { overlapsDate, start } = findChandrashtama(VRISHABHA, date, TIME_ZONE);
  expect([overlapsDate, toLocalDate(start, TIME_ZONE)]).toEqual([expectedOverlap, expectedStartDate]);
});
