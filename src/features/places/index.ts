export { CityPicker } from './components/CityPicker';
export { DefaultPlaceSettingRow } from './components/DefaultPlaceSettingRow';
export { FirstLaunchSheet } from './components/FirstLaunchSheet';
export { LocationBanner } from './components/LocationBanner';
export { PlaceChip } from './components/PlaceChip';
export { PlacePrompt } from './components/PlacePrompt';
export { PlacesScreen } from './screens/PlacesScreen';
export { useLocationRefresh } from './use-location';
export { useActivePlace, usePlaceName } from './use-places';
