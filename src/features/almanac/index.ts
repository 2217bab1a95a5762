import type { FeatureScreens } from '@/shared/navigation';
import type { IsoDate } from '@/domain/time';
import type { FC } from 'react';

export const almanacScreens: FeatureScreens = {};
export const DayHeading: FC<{ date: IsoDate }> = () => null;
export const DayAlmanac: FC<{ date: IsoDate }> = () => null;
export const TodaySummary: FC = () => null;
