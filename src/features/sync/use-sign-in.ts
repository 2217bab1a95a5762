import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/ui';

import type { SyncController } from './sync-controller';

export function useSignIn(controller: SyncController): { isSigningIn: boolean; startSignIn: () => void } {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signIn(): Promise<void> {
    if (isSigningIn) return;
    setIsSigningIn(true);
    try {
      const { status } = await controller.signIn();
      if (status === 'scopeDenied') showToast(t('sync.signIn.scopeDenied'));
    } catch {
      showToast(t('sync.signIn.failed'));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { isSigningIn, startSignIn: () => void signIn() };
}
