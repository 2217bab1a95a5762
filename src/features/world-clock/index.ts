export { WorldClockScreen } from './screens/WorldClockScreen';
