import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Innings } from '@/domain/cricket';
import type { Language } from '@/domain/language';
import { formatOversText, formatTeamScore } from '@/features/cricket/match-text';
import { Text } from '@/shared/ui';

export type ScoreRowProps = {
  name: string;
  nameLanguage?: Language;
  innings: Innings[];
  showsOvers: boolean;
  avatar?: ReactNode;
  isMuted?: boolean;
};

export function ScoreRow({ name, nameLanguage, innings, showsOvers, avatar, isMuted }: ScoreRowProps): ReactElement {
  const { t } = useTranslation();
  const color = isMuted ? 'textMuted' : 'text';
  const lastInnings = innings.at(-1);

  return (
    <View style={styles.row}>
      {avatar}
      <View style={styles.content}>
        <Text weight={isMuted ? 'regular' : 'semibold'} color={color} language={nameLanguage} style={styles.name}>
          {name}
        </Text>
        <View style={innings.length > 1 ? styles.stackedScore : styles.score}>
          {showsOvers && lastInnings && (
            <Text variant="caption" color="textMuted">
              {formatOversText(t, lastInnings)}
            </Text>
          )}
          <Text variant="heading" color={color} language="en" isTabular>
            {formatTeamScore(innings)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  name: { flexGrow: 1, flexBasis: '38%' },
  score: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  stackedScore: { flexShrink: 1, flexDirection: 'column-reverse', alignItems: 'flex-end' },
});
