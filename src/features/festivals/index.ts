export { ObservanceSettings } from './components/ObservanceSettings';
export { TraditionSettingRow } from './components/TraditionSettingRow';
export { useHolidayAndFestivalEntries } from './use-holiday-and-festival-entries';
export { useRegionalDateLabel, useRegionalMonthLabel } from './use-regional-labels';
