import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';
import { useServices } from '@/platform';
import { useTheme } from '@/shared/theme';

import { type AlmanacNames, createAlmanacNames } from './almanac-names';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';

export type Formatters = DateFormatters & TimeFormatters & AlmanacNames;

export function useLanguage(): Language {
  return useTheme().language;
}

/** Returns formatters for the app's language and the device's 12- or 24-hour setting. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const uses24HourClock = useSyncExternalStore(clock.subscribe, device.uses24HourClock);

  return useMemo(
    () => ({ ...createDateFormatters(t), ...createTimeFormatters(t, uses24HourClock), ...createAlmanacNames(t) }),
    [t, uses24HourClock],
  );
}
