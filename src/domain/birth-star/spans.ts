import {
  type AlmanacElement,
  type ElementSpan,
  findElementSpan,
  findNextElementStart,
  getNextIndex,
  listElementSpans,
} from '@/domain/almanac';
import { getOverlapMs, type Instant, type Interval, MINUTE_MS, SECOND_MS } from '@/domain/time';

/** Transition times are rounded to a second, so two searches for one boundary can differ by this much. */
const TRANSITION_PRECISION_MS = SECOND_MS;

/** Returns the values that `element` takes in `interval`, in order, each clipped to `interval`. */
export function listClippedSpans(element: AlmanacElement, interval: Interval): ElementSpan[] {
  return listElementSpans(element, interval)
    .filter((span) => getOverlapMs(span, interval) > TRANSITION_PRECISION_MS)
    .map(({ index, start, end }) => ({
      index,
      start: Math.max(start, interval.start),
      end: Math.min(end, interval.end),
    }));
}

/** Returns the span of value `index` of `element` that is in force at `instant`, or else the next one. */
export function findUpcomingSpan(element: AlmanacElement, index: number, instant: Instant): ElementSpan {
  const end = findNextElementStart(element, getNextIndex(element, index), instant);
  return findElementSpan(element, end - MINUTE_MS);
}
