import type { FeatureScreens } from '@/shared/navigation';

export const worldClockScreens: FeatureScreens = {};
