import SearchIcon from '@material-symbols/svg-400/rounded/search.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, isSameMonth, type IsoDate, MAX_DATE, MIN_DATE } from '@/domain/time';
import { useRegionalMonthLabel } from '@/features/festivals';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { PAGE_MARGIN } from '@/shared/theme';
import { Chip, CompactView, DropdownButton, IconButton, MonthSheet, Stepper, Text } from '@/shared/ui';

import { AddEventButton } from './AddEventButton';

type Props = { month: IsoDate; today: IsoDate; onMonthChange: (month: IsoDate) => void };

export function MonthHeader({ month, today, onMonthChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const regionalMonthLabel = useRegionalMonthLabel(month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <CompactView style={styles.header}>
        <View style={styles.row}>
          <View style={styles.label}>
            <DropdownButton
              variant="title"
              actionLabel={t('dates.chooseMonth')}
              value={formatDate(month, 'monthYear')}
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
          <IconButton
            icon={SearchIcon}
            accessibilityLabel={t('calendar.searchEvents')}
            onPress={() => navigation.navigate('EventSearch')}
          />
          <AddEventButton date={isSameMonth(month, today) ? today : month} />
        </View>
        <View style={[styles.row, styles.secondRow]}>
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.label}>
            {regionalMonthLabel}
          </Text>
          <Stepper
            unit="month"
            hasPrevious={!isSameMonth(month, MIN_DATE)}
            hasNext={!isSameMonth(month, MAX_DATE)}
            onStep={(monthCount) => onMonthChange(addMonths(month, monthCount))}
          >
            <Chip label={t('dates.today')} onPress={() => onMonthChange(today)} />
          </Stepper>
        </View>
      </CompactView>
      {isPickerOpen && <MonthSheet month={month} onApply={onMonthChange} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingLeft: PAGE_MARGIN, paddingRight: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  secondRow: { marginTop: -6 },
  label: { flex: 1, flexDirection: 'row' },
});
