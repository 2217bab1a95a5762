import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOutdated } from '@/features/cricket/use-is-outdated';
import { useAsOfText } from '@/features/feeds';
import { Text } from '@/shared/ui';

export function UpdateTime({ fetchedAt }: { fetchedAt: string }): ReactElement {
  const { t } = useTranslation();
  const isOutdated = useIsOutdated(fetchedAt);
  const asOfText = useAsOfText(fetchedAt);
  return (
    <Text variant="caption" color="textMuted">
      {isOutdated ? asOfText : t('cricket.updatedJustNow')}
    </Text>
  );
}
