import PersonIcon from '@material-symbols/svg-400/rounded/person.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { floorToMinute } from '@/domain/time';
import { useUnsyncedSummary } from '@/features/sync/sync-context';
import type { SyncController } from '@/features/sync/sync-controller';
import { useDeviceTimeZone, useIsOnline, useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { Badge, IconCircle, ListRow, RowCard, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

import { ProgressRow } from './ProgressRow';
import { SignOutRow } from './SignOutRow';

type Props = { controller: SyncController; accountEmail: string };

function useLastSyncText(): string {
  const { t } = useTranslation();
  const { formatTimeOnDate } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const today = useToday();
  const lastSyncAt = useStore(useStores().sync, (state) => state.value.lastSyncAt);

  if (lastSyncAt === null) return t('sync.neverSynced');
  return t('sync.lastSynced', { time: formatTimeOnDate(floorToMinute(lastSyncAt), timeZone, today) });
}

export function AccountCard({ controller, accountEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const lastSyncText = useLastSyncText();
  const { progress, failure } = useStore(controller.status);
  const { pendingEvents } = useUnsyncedSummary();
  const canSync = useIsOnline() && failure !== 'unauthorized';

  return (
    <RowCard>
      <ListRow leading={<IconCircle icon={PersonIcon} tone="accent" />} title={accountEmail} subtitle={lastSyncText} />
      {pendingEvents.length > 0 && (
        <ListRow
          title={t('sync.pendingChanges')}
          trailing={<Badge tone="sun" size="small" label={String(pendingEvents.length)} />}
        />
      )}
      {progress !== null && <ProgressRow progress={progress} />}
      {progress === null && canSync && (
        <ListRow
          title={t('sync.syncNow')}
          actionColor="accent"
          hasChevron={false}
          onPress={() => void guardWrite(controller.syncNow())}
        />
      )}
      <SignOutRow controller={controller} />
    </RowCard>
  );
}
