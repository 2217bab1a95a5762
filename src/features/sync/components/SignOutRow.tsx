import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncController } from '@/features/sync/sync-controller';
import { Dialog, ListRow, useToast, useWriteGuard } from '@/shared/ui';

export function SignOutRow({ controller }: { controller: SyncController }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const guardWrite = useWriteGuard();
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>('idle');
  const label = t('sync.signOut.action');

  async function signOut(): Promise<void> {
    const { isRevoked } = await controller.signOut();
    if (!isRevoked) showToast(t('sync.signOut.notRevoked'));
  }

  function confirmSignOut(): void {
    setStep('signingOut');
    void guardWrite(signOut()).then(() => setStep('idle'));
  }

  return (
    <>
      <ListRow title={label} actionColor="danger" hasChevron={false} onPress={() => setStep('confirming')} />
      {step !== 'idle' && (
        <Dialog
          title={t('sync.signOut.title')}
          message={t('sync.signOut.message')}
          actions={[{ label, variant: 'danger', isBusy: step === 'signingOut', onPress: confirmSignOut }]}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}
