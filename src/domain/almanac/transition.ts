import { type Instant, SECOND_MS } from '@/domain/time';

import { normalizeSignedAngle } from './angles';

/** An angle that only increases, modulo 360°, and completes one turn in `meanPeriodMs` on average. */
export type IncreasingAngle = { computeAngle: (instant: Instant) => number; meanPeriodMs: number };

export type AngleSample = { instant: Instant; angle: number };

const MAX_ITERATION_COUNT = 20;

/** Exceeds the error that remains after a secant step of under one second. */
const ROOT_MARGIN_MS = 100;

/**
 * Returns the time at which an angle reaches `targetAngle`, rounded up to a whole second so that the angle has
 * passed the target at the result. `targetAngle` is not reduced: the result precedes `origin` when it is below
 * `origin.angle`, and it can exceed 360°.
 *
 * The first step assumes the mean rate and the others are secant steps, so about three evaluations suffice.
 */
export function findTransitionTime(
  { computeAngle, meanPeriodMs }: IncreasingAngle,
  origin: AngleSample,
  targetAngle: number,
): Instant {
  let instant = origin.instant;
  let remainingAngle = targetAngle - origin.angle;
  let msPerDegree = meanPeriodMs / 360;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const stepMs = remainingAngle * msPerDegree;
    instant += stepMs;
    if (Math.abs(stepMs) < SECOND_MS) return Math.ceil((instant + ROOT_MARGIN_MS) / SECOND_MS) * SECOND_MS;
    const nextRemainingAngle = normalizeSignedAngle(targetAngle - computeAngle(instant));
    msPerDegree = stepMs / (remainingAngle - nextRemainingAngle);
    remainingAngle = nextRemainingAngle;
  }
  throw new Error(`Search for targetAngle ${targetAngle} from instant ${origin.instant} did not converge`);
}
