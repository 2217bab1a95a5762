import type { FeatureScreens } from '@/shared/navigation';

import { CricketScreen } from './screens/CricketScreen';
import { MatchDetailScreen } from './screens/MatchDetailScreen';

export const cricketScreens = { Cricket: CricketScreen, MatchDetail: MatchDetailScreen } satisfies FeatureScreens;
