import { Platform } from 'react-native';

import type { FeedbackMessage } from '@/domain/feedback';
import { useServices } from '@/platform';
import { useSetting } from '@/stores/stores-context';

/** Returns everything that is sent along with what the user typed. */
export function useClientDetails(): Pick<FeedbackMessage, 'language' | 'appVersion' | 'platform'> {
  return { language: useSetting('language'), appVersion: useServices().appVersion, platform: Platform.OS };
}
