import { type Instant, MINUTE_MS, parseTime, toLocalTime } from '@/domain/time';

const STEP_MINUTES = 30;

/** The steps of the preview slider, which covers the next 24 hours. */
export const PREVIEW_STEP_COUNT = 48;

/** Returns `now` for step 0, and for a later step the n-th following half hour on the clocks of `timeZone`. */
export function getPreviewInstant(now: Instant, stepIndex: number, timeZone: string): Instant {
  if (stepIndex === 0) return now;
  const minutesIntoStep = parseTime(toLocalTime(now, timeZone)).minute % STEP_MINUTES;
  return now + (stepIndex * STEP_MINUTES - minutesIntoStep) * MINUTE_MS;
}

/** The inverse of `getPreviewInstant`. */
export function getPreviewStepIndex(now: Instant, instant: Instant): number {
  return Math.ceil((instant - now) / (STEP_MINUTES * MINUTE_MS));
}
