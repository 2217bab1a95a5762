import type { FeatureScreens } from '@/shared/navigation';

import { AlmanacScreen } from './screens/AlmanacScreen';

export { DayAlmanac } from './components/DayAlmanac';
export { DayHeading } from './components/DayHeading';
export { TodaySummary } from './components/TodaySummary';

export const almanacScreens = { Almanac: AlmanacScreen } satisfies FeatureScreens;
