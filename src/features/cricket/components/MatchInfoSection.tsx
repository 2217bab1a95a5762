import ScheduleIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import StadiumIcon from '@material-symbols/svg-400/rounded/stadium.svg';
import CoinIcon from '@material-symbols/svg-400/rounded/toll.svg';
import TrophyIcon from '@material-symbols/svg-400/rounded/trophy.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/cricket';
import { getTeamName, joinTexts } from '@/features/cricket/match-text';
import { useMatchStart } from '@/features/cricket/use-match-texts';
import { useFormatters } from '@/shared/i18n';
import { Icon, type IconSource, ListRow, RowCard, SectionTitle } from '@/shared/ui';

function InfoRow({ icon, label, value }: { icon: IconSource; label: string; value: string }): ReactElement {
  return <ListRow leading={<Icon source={icon} size={22} color="textMuted" />} title={value} subtitle={label} />;
}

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
        {series !== null && <InfoRow icon={TrophyIcon} label={t('cricket.info.series')} value={series} />}
        <InfoRow icon={ScheduleIcon} label={t('cricket.info.start')} value={startText} />
        {venue !== null && <InfoRow icon={StadiumIcon} label={t('cricket.info.venue')} value={venue} />}
        {toss !== null && (
          <InfoRow
            icon={CoinIcon}
            label={t('cricket.info.toss')}
            value={t(`cricket.status.${toss.choice}`, { team: getTeamName(t, match, toss.teamIndex) })}
          />
        )}
      </RowCard>
    </>
  );
}
