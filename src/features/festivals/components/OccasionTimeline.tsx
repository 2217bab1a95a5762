import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { type DateRange, findDayWindow, findSolarDay, type Occasion } from '@/domain/almanac/regional';
import type { GeoLocation } from '@/domain/places';
import {
  countDaysBetween,
  DAY_MS,
  getCivilDay,
  type Instant,
  type Interval,
  listDates,
  toLocalDate,
} from '@/domain/time';
import { getDecidingWindow } from '@/features/festivals/reason-text';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { CompactView, Text } from '@/shared/ui';

type Props = { occasion: Occasion; subjectName: string; place: GeoLocation };

/** Returns the interval of the bar. A sign lasts a month, so its bar stops at the end of the next day. */
function getBarInterval({ reason }: Occasion, timeZone: string): Interval {
  if (reason.type !== 'sankranti') return reason.span;
  const start = reason.sankranti.instant;
  return { start, end: getCivilDay(toLocalDate(start + DAY_MS, timeZone), timeZone).end };
}

/** Returns the dates that the bar touches, extended to the occasion's date. */
function getVisibleRange({ date }: Occasion, bar: Interval, timeZone: string): DateRange {
  const firstDate = toLocalDate(bar.start, timeZone);
  const lastDate = toLocalDate(bar.end - 1, timeZone);
  return { firstDate: date < firstDate ? date : firstDate, lastDate: date > lastDate ? date : lastDate };
}

function getPosition({ start, end }: Interval, axis: Interval): ViewStyle {
  const toPercent = (instant: Instant): number => (100 * (instant - axis.start)) / (axis.end - axis.start);
  return { position: 'absolute', left: `${toPercent(start)}%`, width: `${toPercent(end) - toPercent(start)}%` };
}

/** Draws the tithi, nakshatra or sign as a bar across days and nights, with the deciding time of each day marked. */
export function OccasionTimeline({ occasion, subjectName, place }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  // A shifted date can be a week from its tithi, which is too far to draw.
  if (occasion.reason.type === 'shift') return null;

  const { timeZone } = place;
  const bar = getBarInterval(occasion, timeZone);
  const { firstDate, lastDate } = getVisibleRange(occasion, bar, timeZone);
  const dates = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
  const axis = { start: getCivilDay(firstDate, timeZone).start, end: getCivilDay(lastDate, timeZone).end };
  const window = getDecidingWindow(occasion.reason);
  const windowIntervals = window === null ? [] : dates.flatMap((date) => findDayWindow(window, date, place) ?? []);

  return (
    <CompactView aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        {dates.map((date) => (
          <View key={date} style={[styles.daylight, getPosition(findSolarDay(date, place).daylight, axis)]} />
        ))}
        {windowIntervals.map((interval) => (
          <View key={interval.start} style={[styles.window, getPosition(interval, axis)]} />
        ))}
        <View style={[styles.bar, getPosition(bar, axis)]}>
          <Text variant="small" weight="semibold" color="background" align="center" numberOfLines={1}>
            {subjectName}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        {dates.map((date) => (
          <Text
            key={date}
            variant="small"
            align="center"
            weight={date === occasion.date ? 'semibold' : 'regular'}
            color={date === occasion.date ? 'accent' : 'textMuted'}
            style={styles.date}
          >
            {formatDate(date, 'dayMonth')}
          </Text>
        ))}
      </View>
      {window !== null && (
        <View style={[styles.row, styles.legend]}>
          <View style={styles.swatch} />
          <Text variant="small" color="textMuted">
            {t(`festivals.windows.${window}.label`)}
          </Text>
        </View>
      )}
    </CompactView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { marginTop: 8, gap: 4 },
  track: { height: 52, borderRadius: 8, overflow: 'hidden', backgroundColor: colors.moonBackground },
  daylight: { top: 0, bottom: 0, backgroundColor: colors.sunBackground },
  window: { top: 0, bottom: 0, minWidth: 3, backgroundColor: colors.sun },
  bar: { top: 13, bottom: 13, justifyContent: 'center', borderRadius: 4, backgroundColor: colors.moon },
  row: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  legend: { justifyContent: 'center', gap: 6 },
  swatch: { width: 4, height: 12, backgroundColor: colors.sun },
}));
