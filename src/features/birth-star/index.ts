import type { FeatureScreens } from '@/shared/navigation';
import type { IsoDate } from '@/domain/time';
import type { CalendarEntry } from '@/shared/ui';
import type { NamedLocation } from '@/domain/places';
import type { FC } from 'react';

export const birthStarScreens: FeatureScreens = {};
export const useStarBirthdayEntries: (firstDate: IsoDate, dayCount: number) => CalendarEntry[] = () => [];
export const BirthStarChip: FC = () => null;
export const FamilySection: FC<{ date: IsoDate; place: NamedLocation }> = () => null;
