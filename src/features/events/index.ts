import type { FeatureScreens } from '@/shared/navigation';
import type { IsoDate } from '@/domain/time';
import type { CalendarEntry } from '@/shared/ui';
import type { FC } from 'react';

export const eventScreens: FeatureScreens = {};
export const useEventEntries: (firstDate: IsoDate, dayCount: number) => CalendarEntry[] = () => [];
export const ReminderScheduler: FC<{ onOpenDay: (date: IsoDate) => void }> = () => null;
