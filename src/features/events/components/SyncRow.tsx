import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/domain/events';
import { useAccountEmail } from '@/features/sync';
import { useServices } from '@/platform';
import { SwitchRow } from '@/shared/ui';

type Props = {
  syncEnabled: boolean;
  storedEvent: CalendarEvent | null;
  onChange: (syncEnabled: boolean) => void;
};

export function SyncRow({ syncEnabled, storedEvent, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { googleAuth } = useServices();
  const accountEmail = useAccountEmail();

  function getSubtitle(): string | undefined {
    if (googleAuth === null) return t('sync.notSetUp.title');
    if (accountEmail === null) return t('events.sync.signedOut');
    if (!syncEnabled) return undefined;
    if (!storedEvent?.syncEnabled) return accountEmail;
    if (storedEvent.accountEmail !== accountEmail) {
      return t('events.sync.otherAccount', { accountEmail: storedEvent.accountEmail });
    }
    if (storedEvent.isRejected) return t('events.sync.rejected');
    return storedEvent.syncState === 'pending' ? t('events.sync.pending') : accountEmail;
  }

  return (
    <SwitchRow
      title={t('events.sync.title')}
      subtitle={getSubtitle()}
      value={syncEnabled}
      isDisabled={accountEmail === null}
      onValueChange={onChange}
    />
  );
}
