import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/cricket';
import { getTeamName, joinTexts } from '@/features/cricket/match-text';
import { useMatchStart } from '@/features/cricket/use-match-texts';
import { useFormatters } from '@/shared/i18n';
import { DetailRow, RowCard, SectionTitle } from '@/shared/ui';

export function MatchInfoSection({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, timeText } = useMatchStart(match);
  const { series, venue, toss } = match;
  const startText =
    date === null ? t('cricket.defaultStatus.upcoming') : joinTexts([formatDate(date, 'weekday'), timeText]);

  return (
    <>
      <SectionTitle>{t('cricket.info.title')}</SectionTitle>
      <RowCard>
        {series !== null && <DetailRow label={t('cricket.info.series')} value={series} />}
        <DetailRow label={t('cricket.info.start')} value={startText} />
        {venue !== null && <DetailRow label={t('cricket.info.venue')} value={venue} />}
        {toss !== null && (
          <DetailRow
            label={t('cricket.info.toss')}
            value={t(`cricket.status.${toss.choice}`, { team: getTeamName(t, match, toss.teamIndex) })}
          />
        )}
      </RowCard>
    </>
  );
}
