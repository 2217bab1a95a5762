import type { IsoDate } from '@/domain/time';
import type { CalendarEntry } from '@/shared/ui';
import type { FC } from 'react';

export const useHolidayAndFestivalEntries: (firstDate: IsoDate, dayCount: number) => CalendarEntry[] = () => [];
export const useRegionalDateLabel: (date: IsoDate) => string | null = () => null;
export const useRegionalMonthLabel: (month: IsoDate) => string | null = () => null;
export const TraditionSettingRow: FC = () => null;
export const ObservanceSettings: FC = () => null;
