import MoonIcon from '@material-symbols/svg-400/rounded/dark_mode-fill.svg';
import SunIcon from '@material-symbols/svg-400/rounded/light_mode-fill.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { type ClockCity, computeCityTime } from '@/domain/world-clock';
import { usePlaceName } from '@/features/places';
import type { TimePreview } from '@/features/world-clock/use-time-preview';
import { useDeviceTimeZone } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, PAGE_MARGIN } from '@/shared/theme';
import { IconCircle, Text, Touchable } from '@/shared/ui';

import { ClockTime } from './ClockTime';

type Props = { city: ClockCity; preview: TimePreview; onDelete: () => void };

export function ClockRow({ city, preview, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDate, formatDuration } = useFormatters();
  const styles = useStyles();
  const name = usePlaceName(city);
  const { date, time, offsetFromDeviceMs, isDaytime } = computeCityTime(city, preview.instant, useDeviceTimeZone());

  function formatOffset(): string {
    if (offsetFromDeviceMs === 0) return t('worldClock.sameTime');
    const duration = formatDuration(Math.abs(offsetFromDeviceMs));
    return t(offsetFromDeviceMs > 0 ? 'worldClock.ahead' : 'worldClock.behind', { duration });
  }

  const dateText = formatDate(date, 'weekday');
  const offsetText = formatOffset();
  const daylightText = t(isDaytime ? 'worldClock.day' : 'worldClock.night');

  // A screen reader uses the row's Delete action instead of this button, which lies behind the row.
  const deleteButton = (
    <Touchable
      aria-hidden
      testID={`delete-${city.name}`}
      accessibilityLabel={t('common.delete')}
      onPress={onDelete}
      style={styles.deleteButton}
    >
      <Text weight="semibold" color="background">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable overshootRight={false} renderRightActions={() => deleteButton}>
      <View
        accessible
        role="listitem"
        aria-label={[name, formatClockTime(time), daylightText, dateText, offsetText].join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        style={styles.row}
      >
        <IconCircle icon={isDaytime ? SunIcon : MoonIcon} tone={isDaytime ? 'sun' : 'moon'} />
        <View style={styles.texts}>
          <Text variant="heading">{name}</Text>
          <View style={styles.details}>
            <Text variant="caption">{dateText}</Text>
            <Text variant="caption" color="textMuted">
              {offsetText}
            </Text>
          </View>
        </View>
        <ClockTime time={time} color={preview.isPreviewing ? 'accent' : 'text'} />
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 72,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  deleteButton: { paddingHorizontal: 20, backgroundColor: colors.danger },
}));
