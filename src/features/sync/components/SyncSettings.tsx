import SyncDisabledIcon from '@material-symbols/svg-400/rounded/sync_disabled.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountEmail, useSyncController } from '@/features/sync/sync-context';
import { IconCircle, ListRow, RowCard, SectionTitle } from '@/shared/ui';

import { AccountCard } from './AccountCard';
import { FailureBanner } from './FailureBanner';
import { SignInCard } from './SignInCard';
import { UnsyncedEventsCard } from './UnsyncedEventsCard';

function SyncSettingsBody(): ReactElement {
  const { t } = useTranslation();
  const controller = useSyncController();
  const accountEmail = useAccountEmail();

  if (controller === null) {
    return (
      <RowCard>
        <ListRow
          leading={<IconCircle icon={SyncDisabledIcon} tone="raised" />}
          title={t('sync.notSetUp.title')}
          subtitle={t('sync.notSetUp.message')}
        />
      </RowCard>
    );
  }
  if (accountEmail === null) return <SignInCard controller={controller} />;
  return (
    <>
      <FailureBanner controller={controller} />
      <AccountCard controller={controller} accountEmail={accountEmail} />
    </>
  );
}

export function SyncSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('sync.title')}</SectionTitle>
      <SyncSettingsBody />
      <UnsyncedEventsCard />
    </>
  );
}
