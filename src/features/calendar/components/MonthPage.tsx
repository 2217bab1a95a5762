import { memo, type ReactElement, use, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { computeSunriseTithis } from '@/domain/almanac';
import { getGridStart, GRID_DAY_COUNT, isSameMonth, type IsoDate, isSupportedDate, parseDate } from '@/domain/time';
import { TodaySummary } from '@/features/almanac';
import { useCalendarEntries } from '@/features/calendar/use-calendar-entries';
import { HolidayCoverageNote } from '@/features/holidays';
import { PlacePrompt, useActivePlace } from '@/features/places';
import { SyncBanner } from '@/features/sync';
import { useToday } from '@/platform';
import { useAppNavigation } from '@/shared/navigation';
import { CARD_GAP, PAGE_MARGIN } from '@/shared/theme';
import { type CalendarEntry, Divider, MonthGrid, Text, WeekStartContext } from '@/shared/ui';

import { AgendaDay } from './AgendaDay';
import { DayCell } from './DayCell';

/** One shared array, so that a cell without entries does not render again when those of other dates arrive. */
const NO_ENTRIES: readonly CalendarEntry[] = [];

/** The grid of `month`, today's summary and the month's list. */
export const MonthPage = memo(function MonthPage({ month }: { month: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const place = useActivePlace();
  const gridStart = getGridStart(month, use(WeekStartContext));
  const tithiIndices = useMemo(
    () => (place ? computeSunriseTithis(gridStart, GRID_DAY_COUNT, place) : []),
    [gridStart, place],
  );
  const entriesByDate = useCalendarEntries(gridStart, GRID_DAY_COUNT);
  const agendaDates = [...entriesByDate.keys()].filter((date) => isSameMonth(date, month)).sort();

  const openDay = useCallback((date: IsoDate) => navigation.navigate('Day', { date }), [navigation]);

  function renderCell(date: IsoDate, cellIndex: number): ReactElement | null {
    if (!isSupportedDate(date)) return null;
    return (
      <DayCell
        date={date}
        isInMonth={isSameMonth(date, month)}
        isToday={date === today}
        tithiIndex={tithiIndices[cellIndex]}
        place={place}
        entries={entriesByDate.get(date) ?? NO_ENTRIES}
        onPress={openDay}
      />
    );
  }

  return (
    <FlatList
      data={agendaDates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => (
        <AgendaDay
          date={date}
          isToday={date === today}
          entries={entriesByDate.get(date) ?? NO_ENTRIES}
          onOpenDay={() => openDay(date)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={AgendaDivider}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <MonthGrid month={month} hasRowLines renderCell={renderCell} />
          <View style={styles.cards}>
            <SyncBanner />
            {place ? <TodaySummary /> : <PlacePrompt size="compact" />}
            <HolidayCoverageNote year={parseDate(month).year} />
          </View>
        </>
      }
      ListEmptyComponent={
        <Text color="textMuted" align="center" style={styles.cards}>
          {t('calendar.emptyMonth')}
        </Text>
      }
    />
  );
});

function AgendaDivider(): ReactElement {
  return (
    <View style={styles.divider}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  cards: { paddingHorizontal: PAGE_MARGIN, paddingTop: CARD_GAP, paddingBottom: 2, gap: CARD_GAP },
  divider: { paddingHorizontal: PAGE_MARGIN },
});
