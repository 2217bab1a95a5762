import type { FeedbackMessage } from '@/domain/feedback';
import { toLocalDate, toLocalTime } from '@/domain/time';
import { useDeviceTimeZone, useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';

/** Returns "Today, 9:12 AM" for a message of today, and only the date for an older one. */
export function useCreatedAtText({ createdAt }: FeedbackMessage): string {
  const { formatRelativeDate, formatClockTime } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const today = useToday();
  const instant = Date.parse(createdAt);
  const date = toLocalDate(instant, timeZone);
  const dateText = formatRelativeDate(date, today);
  return date === today ? `${dateText}, ${formatClockTime(toLocalTime(instant, timeZone))}` : dateText;
}
