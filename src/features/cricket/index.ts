export { CricketScreen } from './screens/CricketScreen';
export { MatchDetailScreen } from './screens/MatchDetailScreen';
