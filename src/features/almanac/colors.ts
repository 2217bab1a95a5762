import { type DaySegment, getEventBody, getSegmentQuality, type Kalam, type SkyEvent } from '@/domain/almanac';
import { type ColorToken, TONES } from '@/shared/theme';

type ColorPair = { foreground: ColorToken; background: ColorToken };

const KALAM_COLORS: Record<Kalam, ColorPair> = {
  rahuKalam: { foreground: 'background', background: 'danger' },
  yamagandam: TONES.sun,
  gulika: TONES.moon,
};

export function getSegmentColors(segment: DaySegment): ColorPair {
  if (segment.kalam !== null) return KALAM_COLORS[segment.kalam];
  return getSegmentQuality(segment) === 'good' ? TONES.accent : TONES.neutral;
}

export function getEventColor(event: SkyEvent): ColorToken {
  return TONES[getEventBody(event)].foreground;
}
