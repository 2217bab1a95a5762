import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addMonths,
  clampDate,
  isSameMonth,
  type IsoDate,
  MAX_DATE,
  MIN_DATE,
  moveToMonth,
  parseDate,
} from '@/domain/time';
import { useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { DropdownButton } from '@/shared/ui/DropdownButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Touchable } from '@/shared/ui/Touchable';

import { DayNumber } from './DayNumber';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { Stepper } from './Stepper';

type Step = 'year' | 'month' | 'day';

type Props = {
  title: string;
  date: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** Start with `year` for a date that is likely to be far away, such as a birth date. */
  initialStep?: Step;
  onApply: (date: IsoDate) => void;
  onClose: () => void;
};

export function DateSheet({
  title,
  date,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  initialStep = 'day',
  onApply,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [step, setStep] = useState(initialStep);
  const [selectedDate, setSelectedDate] = useState(clampDate(date, minDate, maxDate));
  const { year, month } = parseDate(selectedDate);

  function selectMonth(targetMonth: IsoDate): void {
    setSelectedDate(clampDate(moveToMonth(selectedDate, targetMonth), minDate, maxDate));
  }

  function renderCell(cellDate: IsoDate): ReactElement | null {
    if (!isSameMonth(cellDate, selectedDate)) return null;
    const isDisabled = cellDate < minDate || cellDate > maxDate;
    const enabledColor = cellDate === today ? 'accent' : 'text';
    return (
      <Touchable
        accessibilityLabel={formatDate(cellDate, 'full')}
        aria-selected={cellDate === selectedDate}
        disabled={isDisabled}
        onPress={() => setSelectedDate(cellDate)}
      >
        <DayNumber
          date={cellDate}
          color={isDisabled ? 'borderStrong' : enabledColor}
          isHighlighted={cellDate === selectedDate}
        />
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onApply={() => onApply(selectedDate)} isApplyDisabled={step !== 'day'} onClose={onClose}>
      {step === 'day' ? (
        <View style={[styles.step, styles.dayStep]}>
          <Stepper
            unit="month"
            hasPrevious={!isSameMonth(selectedDate, minDate)}
            hasNext={!isSameMonth(selectedDate, maxDate)}
            onStep={(monthCount) => selectMonth(addMonths(selectedDate, monthCount))}
          >
            <View style={styles.monthAndYear}>
              <DropdownButton
                actionLabel={t('dates.chooseMonth')}
                value={t(`dates.months.${month - 1}`)}
                onPress={() => setStep('month')}
              />
              <DropdownButton
                actionLabel={t('dates.chooseYear')}
                value={String(year)}
                onPress={() => setStep('year')}
              />
            </View>
          </Stepper>
          <MonthGrid month={selectedDate} renderCell={renderCell} />
        </View>
      ) : (
        <View style={styles.step}>
          <MonthPicker
            month={selectedDate}
            minDate={minDate}
            maxDate={maxDate}
            startsWithYear={step === 'year'}
            onYearChange={selectMonth}
            onMonthPress={(targetMonth) => {
              selectMonth(targetMonth);
              setStep('day');
            }}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One height for all steps, so the sheet does not move under the finger.
  step: { minHeight: 344, gap: 4 },
  // Seven 44 px cells need more than the padded width of a 320 px screen.
  dayStep: { marginHorizontal: -10 },
  monthAndYear: { flexShrink: 1, flexDirection: 'row', gap: 8 },
});
