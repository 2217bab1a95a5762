import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IsoDate, MAX_DATE, MIN_DATE } from '@/domain/time';
import { Sheet } from '@/shared/ui/Sheet';

import { MonthPicker } from './MonthPicker';

type Props = { month: IsoDate; onApply: (month: IsoDate) => void; onClose: () => void };

export function MonthSheet({ month, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedMonth, setSelectedMonth] = useState(month);

  return (
    <Sheet title={t('dates.chooseMonth')} onApply={() => onApply(selectedMonth)} onClose={onClose}>
      <MonthPicker
        month={selectedMonth}
        minDate={MIN_DATE}
        maxDate={MAX_DATE}
        onYearChange={setSelectedMonth}
        onMonthPress={setSelectedMonth}
      />
    </Sheet>
  );
}
