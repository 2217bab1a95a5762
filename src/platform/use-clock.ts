import { useSyncExternalStore } from 'react';

import { clampDate, floorToMinute, type Instant, type IsoDate, toLocalDate } from '@/domain/time';

import { useServices } from './services-context';

/** Returns the start of the current minute, and renders again each minute. */
export function useNow(): Instant {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => floorToMinute(clock.getNow()));
}

/** Returns the device's IANA zone. A change is detected at the next minute or on return to the foreground. */
export function useDeviceTimeZone(): string {
  const { clock, device } = useServices();
  return useSyncExternalStore(clock.subscribe, device.getTimeZone);
}

/**
 * Returns the current date in `timeZone`, by default the device's, and renders again only when that date changes.
 * A clock that is set outside the supported years gives MIN_DATE or MAX_DATE.
 */
export function useToday(timeZone?: string): IsoDate {
  const { clock, device } = useServices();
  const getToday = (): IsoDate => clampDate(toLocalDate(clock.getNow(), timeZone ?? device.getTimeZone()));
  return useSyncExternalStore(clock.subscribe, getToday);
}
