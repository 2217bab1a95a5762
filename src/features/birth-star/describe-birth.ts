import type { TFunction } from 'i18next';

import type { ElementSpan } from '@/domain/almanac';
import {
  type Birth,
  computeTimedBirthDetails,
  computeUntimedBirthDetails,
  type TimedBirth,
  type UntimedBirth,
} from '@/domain/birth-star';
import { getUtcOffsetMs, type Instant, MINUTE_MS } from '@/domain/time';
import { formatUtcOffset } from '@/shared/i18n';

import type { BirthFormatters } from './use-birth-formatters';

type Fact = { value: string; caption?: string };

/** What the result screen and the shared text say about a birth, whether its time is known or not. */
export type BirthDescription = {
  /** The birth details with the UTC offset that was used. */
  details: string;
  /** Why the result is uncertain, or `null` when it is not. */
  notice: string | null;
  moonSign: Fact;
  starInterval: Fact;
  lunarDay: Fact;
  /** `null` when the time is unknown. */
  siderealMoonLongitude: number | null;
  possibleMoonSignIndices: number[];
  /** The time that divides two possible solar months, or `null` when there is one. */
  sankrantiTime: string | null;
};

/** Names each UTC offset in force at `instants`: an unknown time has two when the clocks changed during its range. */
function formatDetails(birth: Birth, instants: Instant[], formatters: BirthFormatters): string {
  const offsets = new Set(instants.map((instant) => formatUtcOffset(getUtcOffsetMs(instant, birth.place.timeZone))));
  return `${formatters.formatBirth(birth)} (${[...offsets].join(', ')})`;
}

function describeTimedBirth(birth: TimedBirth, t: TFunction, formatters: BirthFormatters): BirthDescription {
  const { siderealMoonLongitude, nakshatraInterval, nearestBoundary, tithiIndex } = computeTimedBirthDetails(birth);
  const { side, distanceMs, isWithinTolerance, adjacentStar } = nearestBoundary;
  const duration = formatters.formatDuration(Math.max(distanceMs, MINUTE_MS));
  const result = formatters.formatStar(adjacentStar);
  const adjacent =
    adjacentStar.nakshatraIndex === birth.nakshatraIndex
      ? t('birthStar.pada', { pada: adjacentStar.pada })
      : formatters.getNakshatraName(adjacentStar.nakshatraIndex);

  return {
    details: formatDetails(birth, [Date.parse(birth.birthAt)], formatters),
    notice: isWithinTolerance ? t(`birthStar.result.notice.${side}`, { duration, result }) : null,
    moonSign: { value: formatters.formatSignPosition(siderealMoonLongitude) },
    starInterval: {
      value: formatters.formatDateTimeRange(nakshatraInterval, birth.place.timeZone),
      caption: t(`birthStar.result.boundary.${side}`, { adjacent, duration }),
    },
    lunarDay: { value: formatters.getFullTithiName(tithiIndex) },
    siderealMoonLongitude,
    possibleMoonSignIndices: [birth.moonSignIndex],
    sankrantiTime: null,
  };
}

function describeUntimedBirth(birth: UntimedBirth, t: TFunction, formatters: BirthFormatters): BirthDescription {
  const { timeZone } = birth.place;
  const { birthInterval, coversWholeDay, nakshatraInterval, moonSignSpans, sunSignSpans, tithiSpans } =
    computeUntimedBirthDetails(birth);
  const formatChangeTimes = (spans: ElementSpan[]): string =>
    spans
      .slice(1)
      .map(({ start }) => formatters.formatTime(start, timeZone))
      .join(', ');
  const describeSpans = (spans: ElementSpan[], getName: (index: number) => string): Fact => ({
    value: spans.map(({ index }) => getName(index)).join(` ${t('birthStar.or')} `),
    caption: spans.length > 1 ? t('birthStar.result.changedAt', { time: formatChangeTimes(spans) }) : undefined,
  });

  return {
    details: formatDetails(birth, [birthInterval.start, birthInterval.end - 1], formatters),
    notice: coversWholeDay
      ? t('birthStar.result.notice.wholeDay')
      : t('birthStar.result.notice.timeRange', { range: formatters.formatTimeRange(birthInterval, timeZone) }),
    moonSign: describeSpans(moonSignSpans, formatters.getSignName),
    starInterval: { value: formatters.formatDateTimeRange(nakshatraInterval, timeZone) },
    lunarDay: describeSpans(tithiSpans, formatters.getFullTithiName),
    siderealMoonLongitude: null,
    possibleMoonSignIndices: moonSignSpans.map(({ index }) => index),
    sankrantiTime: sunSignSpans.length > 1 ? formatChangeTimes(sunSignSpans) : null,
  };
}

export function describeBirth(birth: Birth, t: TFunction, formatters: BirthFormatters): BirthDescription {
  return birth.birthAt === null ? describeUntimedBirth(birth, t, formatters) : describeTimedBirth(birth, t, formatters);
}
