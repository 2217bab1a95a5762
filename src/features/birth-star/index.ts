import type { FeatureScreens } from '@/shared/navigation';

import { BirthStarFormScreen } from './screens/BirthStarFormScreen';
import { BirthStarProfilesScreen } from './screens/BirthStarProfilesScreen';
import { BirthStarResultScreen } from './screens/BirthStarResultScreen';

export { BirthStarChip } from './components/BirthStarChip';
export { FamilySection } from './components/FamilySection';
export { useStarBirthdayEntries } from './use-star-birthday-entries';

export const birthStarScreens = {
  BirthStarForm: BirthStarFormScreen,
  BirthStarProfiles: BirthStarProfilesScreen,
  BirthStarResult: BirthStarResultScreen,
} satisfies FeatureScreens;
