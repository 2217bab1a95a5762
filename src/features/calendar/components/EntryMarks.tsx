import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_COLORS } from '@/features/calendar/entry-colors';
import { useColors } from '@/shared/theme';
import type { CalendarEntry } from '@/shared/ui';

/** One dot for each kind of entry on a date. The kinds differ in shape as well as in colour. */
export function EntryMarks({ entries }: { entries: readonly CalendarEntry[] }): ReactElement {
  const colors = useColors();
  const kinds = [...new Set(entries.map((entry) => entry.kind))];

  return (
    <View style={styles.row}>
      {kinds.map((kind) => (
        <View
          key={kind}
          testID={`${kind}-dot`}
          style={[styles[kind], { borderColor: colors[ENTRY_COLORS[kind].mark] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 8, flexDirection: 'row', alignItems: 'center', gap: 3 },
  holiday: { borderWidth: 3, borderRadius: 1.5 },
  festival: { borderWidth: 3, borderRadius: 1, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  observance: { width: 6, height: 6, borderWidth: 1, borderRadius: 3 },
  starBirthday: { width: 8, borderWidth: 2, borderRadius: 2 },
  event: { borderWidth: 3, borderRadius: 3 },
});
