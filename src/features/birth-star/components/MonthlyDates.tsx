import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeekday, type IsoDate, parseDate } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

/** One tile for each date, which opens its Day view. */
export function MonthlyDates({ dates }: { dates: readonly IsoDate[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const styles = useStyles();

  return (
    <View style={styles.tiles}>
      {dates.map((date) => (
        <Touchable
          key={date}
          accessibilityLabel={formatDate(date, 'full')}
          onPress={() => navigation.navigate('Day', { date })}
          style={styles.tile}
        >
          <Text weight="semibold" color="moon">
            {formatDate(date, 'dayMonth')}
          </Text>
          <Text variant="small" color="moon">
            {`${t(`dates.weekdaysShort.${getWeekday(date)}`)} · ${parseDate(date).year}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: 4,
    paddingVertical: 12,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.moonBackground,
  },
}));
