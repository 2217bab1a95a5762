import type { FeatureScreens } from '@/shared/navigation';

import { AboutScreen } from './screens/AboutScreen';
import { MoreScreen } from './screens/MoreScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = {
  More: MoreScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
} satisfies FeatureScreens;
