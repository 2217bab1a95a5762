import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match, MatchResponse } from '@/api/cricket';
import { findCurrentInnings, listTeamScores } from '@/domain/cricket';
import { formatMatchCaption, formatTeamScore, getTeamName, getTeamNameLanguage } from '@/features/cricket/match-text';
import { useStatusText, useTimingText } from '@/features/cricket/use-match-texts';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Text, Touchable } from '@/shared/ui';

import { MatchHeading } from './MatchHeading';
import { ScoreRow, type ScoreRowProps } from './ScoreRow';
import { TeamAvatar } from './TeamAvatar';

/** Returns a row for each team, then one for each innings whose team is unknown. */
function buildScoreRows(t: TFunction, match: Match): ScoreRowProps[] {
  const teamRows = listTeamScores(match).map((teamScore): ScoreRowProps => ({
    name: getTeamName(t, match, teamScore.teamIndex),
    nameLanguage: getTeamNameLanguage(match, teamScore.teamIndex),
    innings: teamScore.innings,
    showsOvers: !match.isMultiDay || teamScore.innings.at(-1) === findCurrentInnings(match),
    avatar: <TeamAvatar match={match} teamScore={teamScore} size="small" />,
    isMuted: teamScore.emphasis === 'low',
  }));
  const unassignedRows = match.innings.flatMap((innings, index) =>
    innings.teamIndex === null
      ? [{ name: t('cricket.innings.numbered', { number: index + 1 }), innings: [innings], showsOvers: true }]
      : [],
  );
  return [...teamRows, ...unassignedRows];
}

export function MatchCard({ match, fetchedAt }: MatchResponse): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const statusText = useStatusText(match);
  const timingText = useTimingText(match, fetchedAt);
  const rows = buildScoreRows(t, match);
  const rowTexts = rows.map(({ name, innings }) => `${name} ${formatTeamScore(innings)}`.trim());

  return (
    <Touchable
      accessibilityLabel={[...rowTexts, statusText, timingText, formatMatchCaption(match)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    >
      <Card style={styles.card}>
        <MatchHeading match={match} fetchedAt={fetchedAt} />
        {rows.map((row, rowIndex) => (
          <ScoreRow key={rowIndex} {...row} />
        ))}
        <Text variant="caption" weight="medium" color="accent">
          {statusText}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 7 },
});
