import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import PersonIcon from '@material-symbols/svg-400/rounded/person.svg';
import SyncProblemIcon from '@material-symbols/svg-400/rounded/sync_problem.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/domain/arrays';
import { useUnsyncedSummary } from '@/features/sync/sync-context';
import { useAppNavigation } from '@/shared/navigation';
import { IconCircle, ListRow, RowCard } from '@/shared/ui';

/** Lists the changes that the next run cannot upload: conflicts, rejected changes and those of other accounts. */
export function UnsyncedEventsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { conflictingEvents, rejectedEvents, otherAccountEvents } = useUnsyncedSummary();

  if (conflictingEvents.length + rejectedEvents.length + otherAccountEvents.length === 0) return null;

  return (
    <RowCard>
      {conflictingEvents.map(({ id, title }) => (
        <ListRow
          key={id}
          leading={<IconCircle icon={SyncProblemIcon} tone="sun" />}
          title={title || t('sync.untitled')}
          subtitle={t('sync.conflict.hint')}
          onPress={() => navigation.navigate('SyncConflict', { eventId: id })}
        />
      ))}
      {rejectedEvents.map(({ id, title }) => (
        <ListRow
          key={id}
          leading={<IconCircle icon={ErrorIcon} tone="danger" />}
          title={title || t('sync.untitled')}
          subtitle={t('sync.rejected')}
          onPress={() => navigation.navigate('EventEditor', { eventId: id })}
        />
      ))}
      {[...groupBy(otherAccountEvents, (event) => event.accountEmail ?? '')].map(([accountEmail, events]) => (
        <ListRow
          key={accountEmail}
          leading={<IconCircle icon={PersonIcon} tone="raised" />}
          title={accountEmail}
          subtitle={t('sync.otherAccount', { changeCount: events.length })}
        />
      ))}
    </RowCard>
  );
}
