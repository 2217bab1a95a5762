export { BirthStarChip } from './components/BirthStarChip';
export { FamilySection } from './components/FamilySection';
export { BirthStarFormScreen } from './screens/BirthStarFormScreen';
export { BirthStarProfilesScreen } from './screens/BirthStarProfilesScreen';
export { BirthStarResultScreen } from './screens/BirthStarResultScreen';
export { useStarBirthdayEntries } from './use-star-birthday-entries';
