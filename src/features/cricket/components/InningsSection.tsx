import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/cricket';
import { getItem } from '@/domain/arrays';
import { findCurrentInnings, formatRunRate, formatScore } from '@/domain/cricket';
import { formatOversText, getTeamName, getTeamNameLanguage, joinTexts } from '@/features/cricket/match-text';
import { RowCard, SectionTitle, Text } from '@/shared/ui';

function InningsRow({ match, inningsIndex }: { match: Match; inningsIndex: number }): ReactElement {
  const { t } = useTranslation();
  const innings = getItem(match.innings, inningsIndex);
  const { teamIndex, number, runCount, ballCount } = innings;
  const name =
    teamIndex === null ? t('cricket.innings.numbered', { number: inningsIndex + 1 }) : getTeamName(t, match, teamIndex);
  const ordinalText = t(number === 1 ? 'cricket.innings.first' : 'cricket.innings.second');
  const runRate = formatRunRate(runCount, ballCount);
  const caption = joinTexts([
    match.isMultiDay && number !== null ? ordinalText : null,
    formatOversText(t, innings),
    runRate && `${t('cricket.runRate')}\u00a0${runRate}`,
  ]);

  return (
    <View accessible aria-label={`${name}, ${formatScore(innings)}, ${caption}`} style={styles.row}>
      <View style={styles.description}>
        <Text weight="medium" language={getTeamNameLanguage(match, teamIndex)}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      <Text variant="heading" color={innings === findCurrentInnings(match) ? 'accent' : 'text'} language="en" isTabular>
        {formatScore(innings)}
      </Text>
    </View>
  );
}

export function InningsSection({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  if (match.innings.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('cricket.innings.title')}</SectionTitle>
      <RowCard>
        {match.innings.map((_, index) => (
          <InningsRow key={index} match={match} inningsIndex={index} />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  description: { flex: 1 },
});
