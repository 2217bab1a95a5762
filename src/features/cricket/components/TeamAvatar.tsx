import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/cricket';
import { getItem } from '@/domain/arrays';
import type { TeamScore } from '@/domain/cricket';
import { getTeamCode } from '@/features/cricket/match-text';
import { TONES, useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';

type Props = { match: Match; teamScore: TeamScore; size: 'small' | 'large' };

/** Decorative: the team's name is always beside it, so its text does not scale. */
export function TeamAvatar({ match, teamScore, size }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[teamScore.emphasis === 'high' ? 'accent' : 'raised'];

  return (
    <View aria-hidden style={[styles.circle, styles[size], { backgroundColor: colors[background] }]}>
      <Text
        variant={size === 'small' ? 'tiny' : 'body'}
        weight="semibold"
        color={foreground}
        language="en"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {getTeamCode(getItem(match.teams, teamScore.teamIndex))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: 17 },
  large: { width: 56, height: 56, borderRadius: 28 },
});
