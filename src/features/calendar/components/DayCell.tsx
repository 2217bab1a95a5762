import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GeoLocation } from '@/domain/places';
import { getWeekday, type IsoDate } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';
import type { ColorToken } from '@/shared/theme';
import { type CalendarEntry, DayNumber, Touchable } from '@/shared/ui';

import { EntryMarks } from './EntryMarks';
import { LunarDayMark } from './LunarDayMark';

type Props = {
  date: IsoDate;
  isInMonth: boolean;
  isToday: boolean;
  /** `undefined` until the user has chosen a place. */
  tithiIndex: number | undefined;
  place: GeoLocation | null;
  entries: readonly CalendarEntry[];
  onPress: (date: IsoDate) => void;
};

function getNumberColor({ date, isInMonth, entries }: Props): ColorToken {
  if (!isInMonth) return 'textMuted';
  return getWeekday(date) === 0 || entries.some((entry) => entry.kind === 'holiday') ? 'danger' : 'text';
}

export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { date, isInMonth, isToday, tithiIndex, place, entries, onPress } = props;
  const { t } = useTranslation();
  const { formatDate, getFullTithiName } = useFormatters();

  const eventCount = entries.filter((entry) => entry.kind === 'event').length;
  const labelParts = [
    formatDate(date, 'full'),
    isToday && t('dates.today'),
    tithiIndex !== undefined && getFullTithiName(tithiIndex),
    ...entries.filter((entry) => entry.kind !== 'event').map((entry) => entry.title),
    eventCount > 0 && t('calendar.eventCount', { count: eventCount }),
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      testID={`day-cell-${date}`}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <DayNumber date={date} color={getNumberColor(props)} isHighlighted={isToday} />
      {place && tithiIndex !== undefined && (
        <LunarDayMark tithiIndex={tithiIndex} latitude={place.lat} isInMonth={isInMonth} />
      )}
      <View style={!isInMonth && styles.outsideMonth}>
        <EntryMarks entries={entries} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingTop: 4, paddingBottom: 3, alignItems: 'center' },
  outsideMonth: { opacity: 0.45 },
});
