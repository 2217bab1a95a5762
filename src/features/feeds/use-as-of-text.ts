import { useTranslation } from 'react-i18next';

import { floorToMinute } from '@/domain/time';
import { useDeviceTimeZone, useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';

/** Returns "as of 8:05 AM" in the device's zone, with the date when `fetchedAt` is not today. */
export function useAsOfText(fetchedAt: string): string {
  const { t } = useTranslation();
  const { formatTimeOnDate } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const today = useToday();
  return t('feeds.asOf', { time: formatTimeOnDate(floorToMinute(Date.parse(fetchedAt)), timeZone, today) });
}
