import type { IsoDate } from '@/domain/time';
import type { CalendarEntry } from '@/shared/ui';
import type { FC } from 'react';

export const useHolidayEntries: (firstDate: IsoDate, dayCount: number) => CalendarEntry[] = () => [];
export const HolidayCoverageNote: FC<{ year: number }> = () => null;
export const HolidaySettings: FC = () => null;
