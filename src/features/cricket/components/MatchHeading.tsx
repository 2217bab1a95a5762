import DotIcon from '@material-symbols/svg-400/rounded/fiber_manual_record-fill.svg';
import HistoryIcon from '@material-symbols/svg-400/rounded/history.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchResponse } from '@/api/cricket';
import { formatMatchCaption } from '@/features/cricket/match-text';
import { useIsOutdated } from '@/features/cricket/use-is-outdated';
import { useTimingText } from '@/features/cricket/use-match-texts';
import { Badge, Text } from '@/shared/ui';

export function MatchHeading({ match, fetchedAt }: MatchResponse): ReactElement {
  const isOutdated = useIsOutdated(fetchedAt);
  const timingText = useTimingText(match, fetchedAt);

  return (
    <View style={styles.heading}>
      <Text variant="caption" color="textMuted" language="en" style={styles.caption}>
        {formatMatchCaption(match)}
      </Text>
      {match.state === 'live' ? (
        <Badge
          label={timingText}
          size="small"
          tone={isOutdated ? 'sun' : 'danger'}
          icon={isOutdated ? HistoryIcon : DotIcon}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {timingText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  caption: { flexGrow: 1, flexBasis: '45%' },
});
