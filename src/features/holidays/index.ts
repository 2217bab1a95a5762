export { HolidayCoverageNote } from './components/HolidayCoverageNote';
export { HolidaySettings } from './components/HolidaySettings';
export { useHolidayEntries } from './use-holiday-entries';
