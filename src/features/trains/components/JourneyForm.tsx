import SwapIcon from '@material-symbols/svg-400/rounded/swap_vert.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time';
import { type JourneySearch, type JourneySearchDraft, journeySearchSchema } from '@/domain/trains';
import { Button, FieldError, IconButton, RowCard } from '@/shared/ui';

import { DateField } from './DateField';
import { StationField } from './StationField';

type Props = {
  draft: JourneySearchDraft;
  today: IsoDate;
  onChange: (draft: JourneySearchDraft) => void;
  onSubmit: (search: JourneySearch) => void;
};

export function JourneyForm({ draft, today, onChange, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { from, to, date } = draft;
  const search = journeySearchSchema.safeParse(draft).data;

  function submitForm(): void {
    setIsSubmitted(true);
    if (search) onSubmit(search);
  }

  return (
    <>
      <RowCard>
        <StationField
          name="from"
          station={from}
          onChange={(station) => onChange({ ...draft, from: station })}
          trailing={
            <IconButton
              icon={SwapIcon}
              color="accent"
              accessibilityLabel={t('trains.journey.swap')}
              onPress={() => onChange({ from: to, to: from, date })}
            />
          }
        />
        <StationField name="to" station={to} onChange={(station) => onChange({ ...draft, to: station })} />
        <DateField
          date={date}
          minDate={today}
          onChange={(selectedDate) => onChange({ ...draft, date: selectedDate })}
        />
      </RowCard>
      {isSubmitted && !search && (
        <FieldError message={t(from && to ? 'trains.journey.sameStations' : 'trains.journey.missingStations')} />
      )}
      <Button label={t('trains.journey.submit')} onPress={submitForm} />
    </>
  );
}
