import { type DaySegment, getEventBody, getSegmentQuality, type Kalam, type SkyEvent } from '@/domain/almanac';
import { type ColorToken, TONES } from '@/shared/theme';

/** `edge` outlines the segment in the chart. */
type SegmentColors = { foreground: ColorToken; background: ColorToken; edge: ColorToken };

const SEGMENT_COLORS: Record<Kalam | 'good' | 'other', SegmentColors> = {
  rahuKalam: { foreground: 'background', background: 'danger', edge: 'danger' },
  yamagandam: { ...TONES.sun, edge: 'sun' },
  gulika: { ...TONES.moon, edge: 'moon' },
  good: { ...TONES.accent, edge: 'accent' },
  other: { ...TONES.neutral, edge: 'borderStrong' },
};

export function getSegmentColors(segment: DaySegment): SegmentColors {
  return SEGMENT_COLORS[segment.kalam ?? (getSegmentQuality(segment) === 'good' ? 'good' : 'other')];
}

export function getEventColor(event: SkyEvent): ColorToken {
  return TONES[getEventBody(event)].foreground;
}
