import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listStarCandidates, type StarCandidate } from '@/domain/birth-star';
import type { BirthForm } from '@/features/birth-star/use-birth-form';
import { useFormatters } from '@/shared/i18n';

import { ChoiceSection } from './ChoiceSection';

/** For an unknown time: asks for one of the date's stars, then for the moon sign when that star has two. */
export function StarChoice({ form: { input, changeInput, getError } }: { form: BirthForm }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, getNakshatraName, getSignName } = useFormatters();
  if (input.birthDate === null || input.place === null) return null;
  const { timeZone } = input.place;
  const candidates = listStarCandidates(input.birthDate, timeZone);
  if (candidates.length === 0) return null;
  const signSpans = candidates.find(({ index }) => index === input.nakshatraIndex)?.moonSignSpans ?? [];

  function describeCandidate(candidate: StarCandidate): string {
    const range = candidates.length === 1 ? t('birthStar.span.allDay') : formatTimeRange(candidate, timeZone);
    const signNames = candidate.moonSignSpans.map(({ index }) => getSignName(index));
    return `${range} · ${signNames.join(` ${t('birthStar.or')} `)}`;
  }

  return (
    <>
      <ChoiceSection
        title={t('birthStar.form.starsTitle', { date: formatDate(input.birthDate, 'dayMonthYear') })}
        options={candidates.map((candidate) => ({
          value: candidate.index,
          label: getNakshatraName(candidate.index),
          description: describeCandidate(candidate),
        }))}
        value={input.nakshatraIndex}
        error={getError('nakshatraIndex')}
        onChange={(nakshatraIndex) => changeInput({ nakshatraIndex, moonSignIndex: null })}
      />
      {signSpans.length > 1 && (
        <ChoiceSection
          title={t('birthStar.form.signsTitle')}
          options={[
            ...signSpans.map((span) => ({
              value: span.index,
              label: getSignName(span.index),
              description: formatTimeRange(span, timeZone),
            })),
            { value: null, label: t('birthStar.form.signUnknown') },
          ]}
          value={input.moonSignIndex}
          onChange={(moonSignIndex) => changeInput({ moonSignIndex })}
        />
      )}
    </>
  );
}
