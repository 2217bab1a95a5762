import CloudOffIcon from '@material-symbols/svg-400/rounded/cloud_off.svg';
import SyncProblemIcon from '@material-symbols/svg-400/rounded/sync_problem.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SyncController } from '@/features/sync/sync-controller';
import { useSignIn } from '@/features/sync/use-sign-in';
import { useIsOnline } from '@/platform';
import { Banner } from '@/shared/ui';

/** Says why sync has stopped, or renders nothing when it has not. */
export function FailureBanner({ controller }: { controller: SyncController }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failure = useStore(controller.status, (status) => status.failure);
  const { startSignIn } = useSignIn(controller);

  if (failure === 'unauthorized') {
    const actions = [{ label: t('sync.signIn.again'), onPress: startSignIn }];
    return <Banner icon={SyncProblemIcon} tone="danger" message={t('sync.failures.unauthorized')} actions={actions} />;
  }
  if (!isOnline) return <Banner icon={CloudOffIcon} message={t('sync.offline')} />;
  if (failure === null) return null;
  if (failure === 'storage') return <Banner icon={SyncProblemIcon} tone="danger" message={t('common.saveFailed')} />;
  return <Banner icon={SyncProblemIcon} message={t(`sync.failures.${failure}`)} />;
}
