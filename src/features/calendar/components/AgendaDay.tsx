import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekday, type IsoDate, parseDate } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';
import { PAGE_MARGIN } from '@/shared/theme';
import { type CalendarEntry, CompactView, LabelValueLayout, Text } from '@/shared/ui';

import { EntryBar } from './EntryBar';
import { EntryButton } from './EntryButton';

type Props = { date: IsoDate; isToday: boolean; entries: readonly CalendarEntry[]; onOpenDay: () => void };

/** The entries of one date in the month's list. */
export function AgendaDay({ date, isToday, entries, onOpenDay }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.day}>
      <CompactView aria-hidden style={styles.date}>
        <Text variant="heading" language="en" color={isToday ? 'accent' : 'text'}>
          {parseDate(date).day}
        </Text>
        <Text
          variant="tiny"
          color={isToday ? 'accent' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.weekday}
        >
          {t(`dates.weekdaysShort.${getWeekday(date)}`)}
        </Text>
      </CompactView>
      <View style={styles.entries}>
        {entries.map((entry) => (
          <EntryButton
            key={`${entry.kind}/${entry.id}`}
            entry={entry}
            accessibilityLabel={`${entry.title}, ${formatDate(date, 'weekday')}, ${entry.summary}`}
            onDefaultPress={onOpenDay}
            style={styles.entry}
          >
            <EntryBar kind={entry.kind} />
            <LabelValueLayout>
              <Text weight="medium" numberOfLines={3}>
                {entry.title}
              </Text>
              <Text variant="caption" color="textMuted">
                {entry.summary}
              </Text>
            </LabelValueLayout>
          </EntryButton>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingLeft: 4, paddingRight: PAGE_MARGIN, paddingVertical: 3, flexDirection: 'row' },
  date: { width: 54, minHeight: 44, alignSelf: 'flex-start', alignItems: 'center', justifyContent: 'center' },
  weekday: { marginTop: -3 },
  entries: { flex: 1 },
  entry: { paddingVertical: 7, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
