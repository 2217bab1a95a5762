import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@/domain/time';
import { MISSING_VALUE } from '@/features/almanac/use-day-formatters';
import { useFormatters } from '@/shared/i18n';
import { DetailRow } from '@/shared/ui';

type Props = { lengthMs: number | null; changeMs: number | null };

export function DayLengthRow({ lengthMs, changeMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  function formatChange(changeSeconds: number): string {
    if (changeSeconds === 0) return t('almanac.details.unchanged');
    const minutes = Math.floor(Math.abs(changeSeconds) / 60);
    const secondsText = t('almanac.details.seconds', { seconds: Math.abs(changeSeconds) % 60 });
    const duration = minutes === 0 ? secondsText : `${t('dates.minutes', { minutes })} ${secondsText}`;
    return t(changeSeconds > 0 ? 'almanac.details.longer' : 'almanac.details.shorter', { duration });
  }

  return (
    <DetailRow
      label={t('almanac.details.dayLength')}
      value={lengthMs === null ? MISSING_VALUE : formatDuration(lengthMs)}
      caption={changeMs === null ? undefined : formatChange(Math.round(changeMs / SECOND_MS))}
    />
  );
}
