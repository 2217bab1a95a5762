import type { Instant, Interval } from '@/domain/time';

export type Point = { x: number; y: number };

/** Returns 0 at the start of the interval and 1 at its end. */
export function getElapsedFraction({ start, end }: Interval, instant: Instant): number {
  return (instant - start) / (end - start);
}
