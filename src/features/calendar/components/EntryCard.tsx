import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_COLORS } from '@/features/calendar/entry-colors';
import { RADIUS, useColors } from '@/shared/theme';
import { type CalendarEntry, Icon, Text } from '@/shared/ui';

import { EntryBar } from './EntryBar';
import { EntryButton } from './EntryButton';

export function EntryCard({ entry }: { entry: CalendarEntry }): ReactElement {
  const colors = useColors();
  const { mark, background } = ENTRY_COLORS[entry.kind];
  const hasAction = entry.renderSheet !== undefined || entry.onPress !== undefined;
  const accessibilityLabel = [entry.title, entry.description, entry.indicator?.label].filter(Boolean).join(', ');

  return (
    <EntryButton
      entry={entry}
      accessibilityLabel={accessibilityLabel}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <EntryBar kind={entry.kind} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={4}>
          {entry.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {entry.description}
        </Text>
      </View>
      {entry.indicator && <Icon source={entry.indicator.icon} size={20} color={mark} />}
      {hasAction && !entry.indicator && <Icon source={ChevronRightIcon} size={22} color="textMuted" />}
    </EntryButton>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
