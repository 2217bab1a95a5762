import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Match } from '@/api/cricket';
import { getItem } from '@/domain/arrays';
import type { TeamScore } from '@/domain/cricket';
import { getTeamCode } from '@/features/cricket/match-text';
import { TONES, useColors } from '@/shared/theme';
import { CompactView, Text } from '@/shared/ui';

type Props = { match: Match; teamScore: TeamScore; size: 'small' | 'large' };

/** Decorative: the team's name is always beside it. A long code widens the circle. */
export function TeamAvatar({ match, teamScore, size }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[teamScore.emphasis === 'high' ? 'accent' : 'raised'];

  return (
    <CompactView aria-hidden style={[styles.circle, styles[size], { backgroundColor: colors[background] }]}>
      <Text variant={size === 'small' ? 'tiny' : 'body'} weight="semibold" color={foreground} language="en">
        {getTeamCode(getItem(match.teams, teamScore.teamIndex))}
      </Text>
    </CompactView>
  );
}

const styles = StyleSheet.create({
  circle: { paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
  small: { minWidth: 34, height: 34, borderRadius: 17 },
  large: { minWidth: 56, height: 56, borderRadius: 28 },
});
