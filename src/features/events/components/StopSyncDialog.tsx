import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/shared/ui';

type Props = { onChoose: (options: { removeFromGoogle: boolean }) => void; onCancel: () => void };

export function StopSyncDialog({ onChoose, onCancel }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      title={t('events.stopSync.title')}
      message={t('events.stopSync.message')}
      actions={[
        {
          label: t('events.stopSync.keep'),
          variant: 'secondary',
          onPress: () => onChoose({ removeFromGoogle: false }),
        },
        { label: t('events.stopSync.remove'), variant: 'danger', onPress: () => onChoose({ removeFromGoogle: true }) },
      ]}
      onCancel={onCancel}
    />
  );
}
