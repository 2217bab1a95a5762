import EventAvailableIcon from '@material-symbols/svg-400/rounded/event_available.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CalendarEvent } from '@/domain/events';
import { VersionCard } from '@/features/sync/components/VersionCard';
import { useSyncController } from '@/features/sync/sync-context';
import type { ConflictChoice } from '@/features/sync/sync-controller';
import type { ScreenProps } from '@/shared/navigation';
import { BackHeader, EmptyView, Screen, ScrollBody, Text, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

type VersionsProps = { event: CalendarEvent; onChoose: (choice: ConflictChoice) => void };

function ConflictVersions({ event, onChoose }: VersionsProps): ReactElement {
  const { t } = useTranslation();
  const phoneContent = event.isDeleted ? null : event;
  const googleContent = event.conflictingVersion?.content ?? null;
  // Opposite a delete, an edit is compared with the last version that both sides had.
  const baseContent = event.remoteContent ?? event;
  const isSyncTurnedOff = !event.syncEnabled && !event.isDeleted;

  return (
    <>
      <Text color="textMuted">
        {t(isSyncTurnedOff ? 'sync.conflict.syncOffExplanation' : 'sync.conflict.explanation')}
      </Text>
      <VersionCard
        side="phone"
        content={phoneContent}
        comparedContent={googleContent ?? baseContent}
        onChoose={() => onChoose('keepLocal')}
      />
      <VersionCard
        side="google"
        content={googleContent}
        comparedContent={phoneContent ?? baseContent}
        onChoose={() => onChoose('acceptRemote')}
      />
    </>
  );
}

export function SyncConflictScreen({ navigation, route }: ScreenProps<'SyncConflict'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const controller = useSyncController();
  const guardWrite = useWriteGuard();
  const event = useStore(useStores().events, (state) => state.events.findById(eventId));

  async function closeAfterWrite(write: Promise<void>): Promise<void> {
    if ((await guardWrite(write)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <BackHeader title={t('sync.conflict.title')} />
      <ScrollBody>
        {controller !== null && event?.syncState === 'conflict' ? (
          <ConflictVersions
            event={event}
            onChoose={(choice) => void closeAfterWrite(controller.resolveConflict(eventId, choice))}
          />
        ) : (
          <EmptyView
            icon={EventAvailableIcon}
            title={t('sync.conflict.resolved')}
            message={t('sync.conflict.resolvedMessage')}
            action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
