import SyncProblemIcon from '@material-symbols/svg-400/rounded/sync_problem.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncController, useUnsyncedSummary } from '@/features/sync/sync-context';
import type { SyncController } from '@/features/sync/sync-controller';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui';

import { FailureBanner } from './FailureBanner';

function ActionRequiredBanner({ controller }: { controller: SyncController }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isUnauthorized = useStore(controller.status, (status) => status.failure === 'unauthorized');
  const [conflictingEvent] = useUnsyncedSummary().conflictingEvents;

  if (isUnauthorized) return <FailureBanner controller={controller} />;
  if (conflictingEvent === undefined) return null;

  const openConflict = (): void => navigation.navigate('SyncConflict', { eventId: conflictingEvent.id });
  return (
    <Banner
      icon={SyncProblemIcon}
      message={t('sync.conflict.notice')}
      actions={[{ label: t('sync.conflict.review'), onPress: openConflict }]}
    />
  );
}

/** Shows, outside Settings, the two states that only the user can end: an expired sign-in and a conflict. */
export function SyncBanner(): ReactElement | null {
  const controller = useSyncController();
  return controller && <ActionRequiredBanner controller={controller} />;
}
