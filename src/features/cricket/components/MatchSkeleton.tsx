import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listIntegers } from '@/domain/arrays';
import { CARD_GAP } from '@/shared/theme';
import { Card, Skeleton, SkeletonBlock } from '@/shared/ui';

function TeamSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={34} height={34} radius={17} />
      <View style={styles.name}>
        <SkeletonBlock width="55%" />
      </View>
      <SkeletonBlock width={56} height={18} />
    </View>
  );
}

export function MatchSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={64} height={18} />
      {listIntegers(1, cardCount).map((cardNumber) => (
        <Card key={cardNumber} style={styles.card}>
          <SkeletonBlock width="35%" height={12} />
          <TeamSkeleton />
          <TeamSkeleton />
          <SkeletonBlock width="55%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 10, gap: CARD_GAP },
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
