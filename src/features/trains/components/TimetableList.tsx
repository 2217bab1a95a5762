import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { buildTimeline, type Timetable } from '@/domain/trains';
import { CARD_GAP, PAGE_MARGIN } from '@/shared/theme';

import { StopColumnTitles, StopRow } from './StopRow';
import { TimetableSummary } from './TimetableSummary';
import { TimeZoneNote } from './TimeZoneNote';

export function TimetableList({ timetable, banner }: { timetable: Timetable; banner: ReactNode }): ReactElement {
  return (
    <FlatList
      data={buildTimeline(timetable.stops)}
      renderItem={({ item }) => <StopRow row={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          <TimetableSummary timetable={timetable} />
          <TimeZoneNote />
          <StopColumnTitles />
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 24 },
  header: { paddingTop: 4, gap: CARD_GAP },
});
