import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Icon, Text } from '@/shared/ui';

export function SkyNotes({ notes }: { notes: readonly string[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      <Divider />
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Icon source={InfoIcon} size={18} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 10 },
  note: { flexDirection: 'row', gap: 10 },
});
