import ChevronLeftIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type IsoDate, MAX_DATE } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';
import { DateSheet, IconButton } from '@/shared/ui';

import { JourneyField } from './JourneyField';

type Props = { date: IsoDate; minDate: IsoDate; onChange: (date: IsoDate) => void };

export function DateField({ date, minDate, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <JourneyField
        label={t('trains.date')}
        value={formatDate(date, 'weekday')}
        onPress={() => setIsSheetOpen(true)}
        trailing={
          <>
            <IconButton
              icon={ChevronLeftIcon}
              color="accent"
              accessibilityLabel={t('dates.previous.day')}
              isDisabled={date <= minDate}
              onPress={() => onChange(addDays(date, -1))}
            />
            <IconButton
              icon={ChevronRightIcon}
              color="accent"
              accessibilityLabel={t('dates.next.day')}
              isDisabled={date >= MAX_DATE}
              onPress={() => onChange(addDays(date, 1))}
            />
          </>
        }
      />
      {isSheetOpen && (
        <DateSheet
          title={t('dates.chooseDate')}
          date={date}
          minDate={minDate}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
