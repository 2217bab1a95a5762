import type { FeatureScreens } from '@/shared/navigation';

import { WorldClockScreen } from './screens/WorldClockScreen';

export const worldClockScreens = { WorldClock: WorldClockScreen } satisfies FeatureScreens;
