import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, type IsoDate, MAX_DATE, MIN_DATE } from '@/domain/time';
import { PlaceChip } from '@/features/places';
import { useFormatters } from '@/shared/i18n';
import { PAGE_MARGIN } from '@/shared/theme';
import { CompactView, DateSheet, Stepper, Text, Touchable } from '@/shared/ui';

type Props = { date: IsoDate; onDateChange: (date: IsoDate) => void };

/** The date and place whose almanac is shown, with the controls that change them. */
export function DateBar({ date, onDateChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <CompactView style={styles.bar}>
        <View style={styles.stepper}>
          <Stepper
            unit="day"
            hasPrevious={date > MIN_DATE}
            hasNext={date < MAX_DATE}
            onStep={(step) => onDateChange(addDays(date, step))}
          >
            <Touchable
              accessibilityLabel={`${t('dates.chooseDate')}, ${formatDate(date, 'full')}`}
              onPress={() => setIsPickerOpen(true)}
              style={styles.date}
            >
              <Text variant="heading" align="center">
                {formatDate(date, 'weekdayYear')}
              </Text>
            </Touchable>
          </Stepper>
        </View>
        <PlaceChip />
      </CompactView>
      {isPickerOpen && (
        <DateSheet
          title={t('dates.chooseDate')}
          date={date}
          onApply={onDateChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: PAGE_MARGIN, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  // The minimum width keeps the chip on the same line while the date's width changes.
  stepper: { minWidth: 232, flexGrow: 1, flexShrink: 1, marginLeft: -14, marginRight: -6 },
  date: { flexShrink: 1 },
});
