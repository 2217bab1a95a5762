export { DayAlmanac } from './components/DayAlmanac';
export { DayHeading } from './components/DayHeading';
export { TodaySummary } from './components/TodaySummary';
export { AlmanacScreen } from './screens/AlmanacScreen';
