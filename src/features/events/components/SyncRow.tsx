import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncLink } from '@/domain/events';
import { useAccountEmail } from '@/features/sync';
import { useServices } from '@/platform';
import { SwitchRow } from '@/shared/ui';

type Props = {
  syncEnabled: boolean;
  /** `null` for an event that is not stored. */
  link: SyncLink | null;
  onChange: (syncEnabled: boolean) => void;
};

export function SyncRow({ syncEnabled, link, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { googleAuth } = useServices();
  const accountEmail = useAccountEmail();

  function getSubtitle(): string | undefined {
    if (googleAuth === null) return t('sync.notSetUp.title');
    if (accountEmail === null) return t('events.sync.signedOut');
    if (!syncEnabled) return undefined;
    if (link?.isRejected) return t('events.sync.rejected');
    return link?.syncState === 'pending' ? t('events.sync.pending') : accountEmail;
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
