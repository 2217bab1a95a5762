import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { SyncProgress } from '@/domain/sync';
import { useColors } from '@/shared/theme';
import { ListRow } from '@/shared/ui';

function formatProgress(t: TFunction, progress: SyncProgress): string {
  if (progress.phase === 'push') {
    return t('sync.progress.sending', { position: progress.completedCount + 1, total: progress.totalCount });
  }
  const { eventCount } = progress;
  return eventCount === 0 ? t('sync.progress.checking') : t('sync.progress.receiving', { eventCount });
}

export function ProgressRow({ progress }: { progress: SyncProgress }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow leading={<ActivityIndicator aria-hidden color={colors.accent} />} title={formatProgress(t, progress)} />
  );
}
