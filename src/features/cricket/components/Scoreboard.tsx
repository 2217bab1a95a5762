import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match, MatchResponse } from '@/api/cricket';
import { formatScore, listTeamScores, type TeamScore } from '@/domain/cricket';
import { formatOversText, getTeamName, getTeamNameLanguage } from '@/features/cricket/match-text';
import { useStatusText } from '@/features/cricket/use-match-texts';
import { Card, CompactView, Text } from '@/shared/ui';

import { MatchHeading } from './MatchHeading';
import { TeamAvatar } from './TeamAvatar';

function TeamColumn({ match, teamScore }: { match: Match; teamScore: TeamScore }): ReactElement {
  const { t } = useTranslation();
  const { teamIndex, innings, emphasis } = teamScore;
  const color = emphasis === 'low' ? 'textMuted' : 'text';
  const earlierInnings = innings.at(-2);
  const lastInnings = innings.at(-1);
  const isYetToBat = match.state === 'live' && match.innings.every((other) => other.teamIndex === 1 - teamIndex);

  return (
    <View style={styles.column}>
      <TeamAvatar match={match} teamScore={teamScore} size="large" />
      <Text
        weight="semibold"
        color={color}
        align="center"
        language={getTeamNameLanguage(match, teamIndex)}
        style={styles.name}
      >
        {getTeamName(t, match, teamIndex)}
      </Text>
      {lastInnings && (
        <CompactView style={styles.score}>
          <Text
            variant={match.innings.length > 2 ? 'title' : 'display'}
            color={color}
            align="center"
            language="en"
            isTabular
          >
            {earlierInnings && (
              <Text weight="semibold" color="textMuted" language="en">{`${formatScore(earlierInnings)} & `}</Text>
            )}
            {formatScore(lastInnings)}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {formatOversText(t, lastInnings)}
          </Text>
        </CompactView>
      )}
      {isYetToBat && (
        <Text variant="caption" color="textMuted" align="center" style={styles.yetToBat}>
          {t('cricket.yetToBat')}
        </Text>
      )}
    </View>
  );
}

export function Scoreboard({ match, fetchedAt }: MatchResponse): ReactElement {
  const statusText = useStatusText(match);

  return (
    <Card style={styles.card}>
      <MatchHeading match={match} fetchedAt={fetchedAt} />
      <View style={styles.columns}>
        {listTeamScores(match).map((teamScore) => (
          <TeamColumn key={teamScore.teamIndex} match={match} teamScore={teamScore} />
        ))}
      </View>
      <Text weight="semibold" color="accent" align="center">
        {statusText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, gap: 16 },
  columns: { flexDirection: 'row', gap: 8 },
  column: { flex: 1, alignItems: 'center' },
  name: { marginTop: 8, marginBottom: 2 },
  // Aligns the two scores when only one name wraps.
  score: { marginTop: 'auto' },
  yetToBat: { marginVertical: 'auto' },
});
