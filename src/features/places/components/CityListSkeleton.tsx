import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listIntegers } from '@/domain/arrays';
import { Skeleton, SkeletonBlock } from '@/shared/ui';

const ROW_COUNT = 6;

export function CityListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {listIntegers(1, ROW_COUNT).map((rowNumber) => (
        <View key={rowNumber} style={styles.row}>
          <SkeletonBlock width={40} height={40} radius={20} />
          <View style={styles.texts}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="60%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 8 },
});
