import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listIntegers } from '@/domain/arrays';
import { buildDate, clampDate, getMonthStart, type IsoDate, parseDate } from '@/domain/time';
import { DropdownButton } from '@/shared/ui/DropdownButton';

import { ChoiceGrid } from './ChoiceGrid';
import { Stepper } from './Stepper';
import { YearPicker } from './YearPicker';

type Props = {
  /** Any date in the selected month. */
  month: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  startsWithYear?: boolean;
  /** Receives the first day of the same month in the new year. */
  onYearChange: (month: IsoDate) => void;
  /** Receives the first day of the pressed month. */
  onMonthPress: (month: IsoDate) => void;
};

export function MonthPicker({
  month,
  minDate,
  maxDate,
  startsWithYear = false,
  onYearChange,
  onMonthPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isPickingYear, setIsPickingYear] = useState(startsWithYear);
  const selected = parseDate(month);
  const min = parseDate(minDate);
  const max = parseDate(maxDate);

  function selectYear(year: number): void {
    onYearChange(getMonthStart(clampDate(buildDate(year, selected.month, 1), minDate, maxDate)));
    setIsPickingYear(false);
  }

  if (isPickingYear)
    return <YearPicker year={selected.year} minYear={min.year} maxYear={max.year} onSelect={selectYear} />;

  return (
    <>
      <Stepper
        unit="year"
        hasPrevious={selected.year > min.year}
        hasNext={selected.year < max.year}
        onStep={(step) => selectYear(selected.year + step)}
      >
        <DropdownButton
          actionLabel={t('dates.chooseYear')}
          value={String(selected.year)}
          onPress={() => setIsPickingYear(true)}
        />
      </Stepper>
      <ChoiceGrid
        values={listIntegers(selected.year === min.year ? min.month : 1, selected.year === max.year ? max.month : 12)}
        selectedValue={selected.month}
        columnCount={3}
        getLabel={(monthNumber) => t(`dates.months.${monthNumber - 1}`)}
        onSelect={(monthNumber) => onMonthPress(buildDate(selected.year, monthNumber, 1))}
      />
    </>
  );
}
