import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/cricket';
import { type IsoDate, toLocalDate } from '@/domain/time';
import { useAsOfText } from '@/features/feeds';
import { useDeviceTimeZone, useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';

import { translateStatusText } from './match-text';
import { useIsOutdated } from './use-is-outdated';

/** Returns the start in the device's zone. A match without a start time keeps the provider's date. */
export function useMatchStart({ startsAt, startDate }: Match): { date: IsoDate | null; timeText: string | null } {
  const { formatTime } = useFormatters();
  const timeZone = useDeviceTimeZone();
  if (startsAt === null) return { date: startDate, timeText: null };

  const start = Date.parse(startsAt);
  return { date: toLocalDate(start, timeZone), timeText: formatTime(start, timeZone) };
}

export function useStatusText(match: Match): string {
  const { t } = useTranslation();
  const { timeText } = useMatchStart(match);
  if (match.statusText !== null) return translateStatusText(t, match.statusText);
  if (match.state === 'upcoming' && timeText !== null) return t('cricket.startsAt', { time: timeText });
  return t(`cricket.defaultStatus.${match.state}`);
}

/** Returns "Live", the "as of" time of an outdated live score, or the date of any other match. */
export function useTimingText(match: Match, fetchedAt: string): string {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const { date } = useMatchStart(match);
  const isOutdated = useIsOutdated(fetchedAt);
  const asOfText = useAsOfText(fetchedAt);
  if (match.state === 'live') return isOutdated ? asOfText : t('cricket.sections.live');
  return date === null ? '' : formatRelativeDate(date, today);
}
