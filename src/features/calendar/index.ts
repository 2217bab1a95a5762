import type { FeatureScreens } from '@/shared/navigation';

import { DayScreen } from './screens/DayScreen';
import { MonthScreen } from './screens/MonthScreen';

export const calendarScreens = { Month: MonthScreen, Day: DayScreen } satisfies FeatureScreens;
