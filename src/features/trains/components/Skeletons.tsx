import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listIntegers } from '@/domain/arrays';
import { CARD_GAP, RADIUS } from '@/shared/theme';
import { Skeleton, SkeletonBlock } from '@/shared/ui';

function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement[] {
  return listIntegers(1, rowCount).map((rowNumber) => (
    <View key={rowNumber} style={styles.row}>
      <View style={styles.lines}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="40%" height={12} />
      </View>
      <SkeletonBlock width={56} />
    </View>
  ));
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

export function TimetableSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="55%" height={24} />
      <SkeletonBlock width="75%" />
      <SkeletonBlock width="100%" height={96} radius={RADIUS.card} />
      <SkeletonRows rowCount={7} />
    </Skeleton>
  );
}

export function BookingSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height={260} radius={RADIUS.card} />
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: CARD_GAP },
  row: { paddingTop: 16, flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 8 },
});
