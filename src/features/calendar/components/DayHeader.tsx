import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';
import { BackHeader, DateSheet, DropdownButton } from '@/shared/ui';

import { AddEventButton } from './AddEventButton';

type Props = { date: IsoDate; onDateChange: (date: IsoDate) => void };

/** The title opens a date picker, so the day can be changed without a swipe. */
export function DayHeader({ date, onDateChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <BackHeader
        title={
          <DropdownButton
            actionLabel={t('dates.chooseDate')}
            value={formatDate(date, 'monthYear')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        right={<AddEventButton date={date} />}
      />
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
