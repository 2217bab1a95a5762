import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listIntegers } from '@/domain/arrays';
import { addDays, getGridStart, type IsoDate, listDates, listWeekdays } from '@/domain/time';
import { createThemedStyles } from '@/shared/theme';
import { CompactView } from '@/shared/ui/CompactView';
import { Text } from '@/shared/ui/Text';

import { WeekStartContext } from './week-start-context';

type Props = {
  /** Any date in the month. */
  month: IsoDate;
  hasRowLines?: boolean;
  /** `cellIndex` is 0-41. */
  renderCell: (date: IsoDate, cellIndex: number) => ReactNode;
};

/** The weekday header and the 6×7 cells of a month. */
export function MonthGrid({ month, hasRowLines, renderCell }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekStart = use(WeekStartContext);
  const gridStart = getGridStart(month, weekStart);
  const rowStyle = [styles.row, hasRowLines && styles.rowLine];

  return (
    <CompactView>
      <View aria-hidden style={rowStyle}>
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            weight="medium"
            color="textMuted"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.weekday}
          >
            {t(`dates.weekdaysShort.${weekday}`)}
          </Text>
        ))}
      </View>
      {listIntegers(0, 5).map((rowIndex) => (
        <View key={rowIndex} style={rowStyle}>
          {listDates(addDays(gridStart, rowIndex * 7), 7).map((date, columnIndex) => (
            <View key={date} style={styles.cell}>
              {renderCell(date, rowIndex * 7 + columnIndex)}
            </View>
          ))}
        </View>
      ))}
    </CompactView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  rowLine: { borderBottomWidth: 1, borderColor: colors.border },
  weekday: { flex: 1, paddingVertical: 6 },
  cell: { flex: 1 },
}));
