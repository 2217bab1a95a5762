import { Share } from 'react-native';

import type { ShareSheet } from '@/platform';

export const nativeShareSheet: ShareSheet = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
