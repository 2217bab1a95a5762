export { DayScreen } from './screens/DayScreen';
export { MonthScreen } from './screens/MonthScreen';
