import type { FeatureScreens } from '@/shared/navigation';

export const trainScreens: FeatureScreens = {};
