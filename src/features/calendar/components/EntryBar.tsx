import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_COLORS } from '@/features/calendar/entry-colors';
import { useColors } from '@/shared/theme';
import type { CalendarEntryKind } from '@/shared/ui';

export function EntryBar({ kind }: { kind: CalendarEntryKind }): ReactElement {
  const colors = useColors();
  return <View style={[styles.bar, { backgroundColor: colors[ENTRY_COLORS[kind].mark] }]} />;
}

const styles = StyleSheet.create({
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
});
