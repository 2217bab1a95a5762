import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/cricket';
import { findChase } from '@/domain/cricket';
import { createThemedStyles } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';

function Statistic({ label, value }: { label: string; value: string | null }): ReactElement | null {
  const styles = useStyles();
  if (value === null) return null;
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.statistic}>
      <Text variant="heading" align="center" language="en" isTabular>
        {value}
      </Text>
      <Text variant="small" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

/** Renders the progress of a live chase, and nothing at any other time. */
export function ChaseCard({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const chase = findChase(match);
  if (chase === null) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        <Statistic label={t('cricket.runRate')} value={chase.runRate} />
        <Statistic label={t('cricket.requiredRate')} value={chase.requiredRunRate} />
        <Statistic label={t('cricket.target')} value={String(chase.target)} />
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * chase.runCount) / chase.target}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: 12, gap: 12 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  statistic: { minWidth: '26%', flexGrow: 1, flexShrink: 1 },
  track: { borderRadius: 3, backgroundColor: colors.border },
  progress: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
