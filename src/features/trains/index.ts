import type { FeatureScreens } from '@/shared/navigation';

import { PnrScreen } from './screens/PnrScreen';
import { TrainDetailScreen } from './screens/TrainDetailScreen';
import { TrainsScreen } from './screens/TrainsScreen';

export const trainScreens = {
  Trains: TrainsScreen,
  TrainDetail: TrainDetailScreen,
  Pnr: PnrScreen,
} satisfies FeatureScreens;
