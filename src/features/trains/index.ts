export { PnrScreen } from './screens/PnrScreen';
export { TrainDetailScreen } from './screens/TrainDetailScreen';
export { TrainsScreen } from './screens/TrainsScreen';
