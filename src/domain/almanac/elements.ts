import { DAY_MS, type Instant, type Interval } from '@/domain/time';

import { normalizeAngle } from './angles';
import { computeElongation, computeSiderealMoonLongitude, computeSiderealSunLongitude } from './ephemeris';
import { type AngleSample, findTransitionTime, type IncreasingAngle } from './transition';

const ELONGATION: IncreasingAngle = { computeAngle: computeElongation, meanPeriodMs: 29.530589 * DAY_MS };
const MOON_LONGITUDE: IncreasingAngle = {
  computeAngle: computeSiderealMoonLongitude,
  meanPeriodMs: 27.321662 * DAY_MS,
};
const SUN_LONGITUDE: IncreasingAngle = { computeAngle: computeSiderealSunLongitude, meanPeriodMs: 365.256363 * DAY_MS };
const LONGITUDE_SUM: IncreasingAngle = {
  computeAngle: (instant) =>
    normalizeAngle(computeSiderealSunLongitude(instant) + computeSiderealMoonLongitude(instant)),
  meanPeriodMs: 25.420198 * DAY_MS,
};

/** Each element divides an angle into `count` equal parts, numbered from 1. */
const ELEMENTS = {
  tithi: { angle: ELONGATION, count: 30 },
  karana: { angle: ELONGATION, count: 60 },
  nakshatra: { angle: MOON_LONGITUDE, count: 27 },
  pada: { angle: MOON_LONGITUDE, count: 108 },
  moonSign: { angle: MOON_LONGITUDE, count: 12 },
  sunSign: { angle: SUN_LONGITUDE, count: 12 },
  yoga: { angle: LONGITUDE_SUM, count: 27 },
};

export type AlmanacElement = keyof typeof ELEMENTS;

/** One value of an element and the time at which it ends. */
export type ElementEnd = { index: number; end: Instant };

/** One value of an element and the interval in which it is in force. */
export type ElementSpan = ElementEnd & Interval;

function sampleAngle(element: AlmanacElement, instant: Instant): AngleSample {
  return { instant, angle: ELEMENTS[element].angle.computeAngle(instant) };
}

function getEndAngle(element: AlmanacElement, index: number): number {
  return (index * 360) / ELEMENTS[element].count;
}

/** Returns the 1-based index of the part of `element` that contains `angle`, which is in [0, 360). */
export function getElementIndex(element: AlmanacElement, angle: number): number {
  return Math.floor((angle * ELEMENTS[element].count) / 360) + 1;
}

/** Returns the index that follows `index`. The last one is followed by 1. */
export function getNextIndex(element: AlmanacElement, index: number): number {
  return (index % ELEMENTS[element].count) + 1;
}

export function computeElementIndex(element: AlmanacElement, instant: Instant): number {
  return getElementIndex(element, sampleAngle(element, instant).angle);
}

/** Returns the value of `element` at `instant` and its end time. */
export function findElementEnd(element: AlmanacElement, instant: Instant): ElementEnd {
  const origin = sampleAngle(element, instant);
  const index = getElementIndex(element, origin.angle);
  return { index, end: findTransitionTime(ELEMENTS[element].angle, origin, getEndAngle(element, index)) };
}

/** Returns the value of `element` at `instant` with its start and end times. */
export function findElementSpan(element: AlmanacElement, instant: Instant): ElementSpan {
  const { index, end } = findElementEnd(element, instant);
  const origin = { instant: end, angle: getEndAngle(element, index) };
  return { index, start: findTransitionTime(ELEMENTS[element].angle, origin, getEndAngle(element, index - 1)), end };
}

/** Returns the spans of `element` that overlap `interval`, in order. They are not clipped to it. */
export function listElementSpans(element: AlmanacElement, interval: Interval): ElementSpan[] {
  let span = findElementSpan(element, interval.start);
  const spans = [span];
  while (span.end < interval.end) {
    span = { ...findElementEnd(element, span.end), start: span.end };
    spans.push(span);
  }
  return spans;
}

/** Returns the first time after `instant` at which value `index` of `element` starts. */
export function findNextElementStart(element: AlmanacElement, index: number, instant: Instant): Instant {
  const { angle, count } = ELEMENTS[element];
  if (!Number.isInteger(index) || index < 1 || index > count) {
    throw new RangeError(`index of ${element} must be an integer between 1 and ${count}, received ${index}`);
  }
  const origin = sampleAngle(element, instant);
  const remainingAngle = normalizeAngle(getEndAngle(element, index - 1) - origin.angle);
  return findTransitionTime(angle, origin, origin.angle + remainingAngle);
}
