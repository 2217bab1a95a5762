import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, type IsoDate, MAX_DATE, MIN_DATE } from '@/domain/time';
import { useRegionalDateLabel } from '@/features/festivals';
import { useFormatters } from '@/shared/i18n';
import { PAGE_MARGIN } from '@/shared/theme';
import { Card, DateSheet, Stepper, Text, Touchable } from '@/shared/ui';

type Props = { date: IsoDate; onDateChange: (date: IsoDate) => void };

/** The date whose almanac is shown, also in the user's calendar tradition, with the controls that change it. */
export function DateBar({ date, onDateChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const regionalDate = useRegionalDateLabel(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Card style={styles.bar}>
        <Stepper
          unit="day"
          hasPrevious={date > MIN_DATE}
          hasNext={date < MAX_DATE}
          onStep={(step) => onDateChange(addDays(date, step))}
        >
          <Touchable
            accessibilityLabel={[t('dates.chooseDate'), formatDate(date, 'full'), regionalDate]
              .filter(Boolean)
              .join(', ')}
            onPress={() => setIsPickerOpen(true)}
            style={styles.date}
          >
            <Text variant="heading" align="center">
              {formatDate(date, 'weekdayYear')}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {regionalDate}
            </Text>
          </Touchable>
        </Stepper>
      </Card>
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
  bar: { marginHorizontal: PAGE_MARGIN, marginBottom: 4, paddingHorizontal: 0, paddingVertical: 4 },
  date: { flexShrink: 1 },
});
