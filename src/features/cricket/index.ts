import type { FeatureScreens } from '@/shared/navigation';

export const cricketScreens: FeatureScreens = {};
