import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarEvent, getDateSpan } from '@/domain/events';
import { getWeekday, type IsoDate, parseDate } from '@/domain/time';
import { getNotesExcerpt } from '@/features/events/search-results';
import { useEventFormatters } from '@/features/events/use-event-formatters';
import { useOpenEvent } from '@/features/events/use-open-event';
import { useDeviceTimeZone } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { CompactView, Text, Touchable } from '@/shared/ui';

type Props = { event: CalendarEvent; query: string; today: IsoDate; isPast: boolean };

export function SearchResultRow({ event, query, today, isPast }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatTitle, formatSchedule } = useEventFormatters();
  const styles = useStyles();
  const openEvent = useOpenEvent();
  const { firstDate } = getDateSpan(event, useDeviceTimeZone());
  const { year, month, day } = parseDate(firstDate);
  const dayName = firstDate === today ? t('dates.today') : t(`dates.weekdays.${getWeekday(firstDate)}`);
  const dateColor = isPast ? 'textMuted' : 'accent';

  return (
    <Touchable
      accessibilityLabel={`${formatTitle(event)}, ${formatSchedule(event, formatDate(firstDate, 'full'))}`}
      onPress={() => openEvent(event)}
      style={styles.row}
    >
      <CompactView style={[styles.date, isPast && styles.pastDate]}>
        <Text variant="heading" language="en" color={dateColor}>
          {day}
        </Text>
        <Text variant="tiny" weight="medium" color={dateColor} numberOfLines={1} style={styles.month}>
          {t(`dates.monthsShort.${month - 1}`)}
        </Text>
        {year !== parseDate(today).year && (
          <Text variant="tiny" language="en" color={dateColor}>
            {year}
          </Text>
        )}
      </CompactView>
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {formatTitle(event)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatSchedule(event, dayName)}
        </Text>
        {event.notes !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {getNotesExcerpt(event.notes, query)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 12, flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  date: {
    minWidth: 48,
    minHeight: 48,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentBackground,
  },
  pastDate: { backgroundColor: colors.surface },
  month: { marginTop: -3 },
  texts: { flex: 1, alignSelf: 'center' },
}));
