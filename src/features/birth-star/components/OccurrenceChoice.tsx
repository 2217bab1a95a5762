import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLocalDateTime } from '@/domain/time';
import type { BirthForm } from '@/features/birth-star/use-birth-form';
import { formatZoneName, useFormatters } from '@/shared/i18n';

import { ChoiceSection } from './ChoiceSection';

/** Asks which instant is meant when the clocks showed the birth time twice. */
export function OccurrenceChoice({ form: { input, changeInput, getError } }: { form: BirthForm }): ReactElement | null {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { birthDate, birthTime, place } = input;
  if (birthDate === null || birthTime === null || place === null) return null;
  const instants = resolveLocalDateTime(`${birthDate}T${birthTime}`, place.timeZone);
  if (instants.length < 2) return null;

  return (
    <ChoiceSection
      title={t('birthStar.form.occurrenceTitle')}
      options={instants.map((instant, instantIndex) => ({
        value: instant,
        label: t(instantIndex === 0 ? 'birthStar.form.firstOccurrence' : 'birthStar.form.secondOccurrence'),
        description: `${formatClockTime(birthTime)} · ${formatZoneName(instant, place.timeZone)}`,
      }))}
      value={input.occurrence}
      error={getError('occurrence')}
      onChange={(occurrence) => changeInput({ occurrence })}
    />
  );
}
