import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Birth, BirthStarProfile, StarDateRule } from '@/domain/birth-star';
import type { Language } from '@/domain/language';
import { getLocationName } from '@/domain/places';
import type { Interval } from '@/domain/time';
import { type Formatters, useFormatters, useLanguage } from '@/shared/i18n';

type StarIndices = Pick<Birth, 'nakshatraIndex' | 'pada' | 'moonSignIndex'>;

/** The shared formatters and those of this feature. Examples are in English. */
export type BirthFormatters = Formatters & {
  /** "Rohini · Pada 2 · Vrishabha", without the parts that are unknown. */
  formatStar: (indices: StarIndices) => string;
  /** "15 Aug 1990, 5:30 AM · Chennai" */
  formatBirth: (birth: Birth) => string;
  /** "14 Aug, 7:28 PM – 15 Aug, 5:55 PM" */
  formatDateTimeRange: (interval: Interval, timeZone: string) => string;
  /** "Meera's star birthday" */
  formatBirthdayTitle: (profile: BirthStarProfile) => string;
  /** "Rohini · Tamil rule" */
  formatBirthdayBasis: (birth: Birth, rule: StarDateRule) => string;
  /** The naming syllables of padas 1-4. */
  getSyllables: (nakshatraIndex: number) => string[];
};

function createBirthFormatters(t: TFunction, formatters: Formatters, language: Language): BirthFormatters {
  const { formatClockTime, formatDate, formatDateTime, getNakshatraName, getSignName } = formatters;

  function formatStar({ nakshatraIndex, pada, moonSignIndex }: StarIndices): string {
    const parts = [getNakshatraName(nakshatraIndex)];
    if (pada !== null) parts.push(t('birthStar.pada', { pada }));
    if (moonSignIndex !== null) parts.push(getSignName(moonSignIndex));
    return parts.join(' · ');
  }

  function formatBirth({ birthDate, birthTime, place }: Birth): string {
    const time = birthTime === null ? t('birthStar.timeUnknown') : formatClockTime(birthTime);
    return `${formatDate(birthDate, 'dayMonthYear')}, ${time} · ${getLocationName(place, language)}`;
  }

  return {
    ...formatters,
    formatStar,
    formatBirth,
    formatDateTimeRange: ({ start, end }, timeZone) =>
      `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`,
    formatBirthdayTitle: ({ label, sunSignIndices }) =>
      t(sunSignIndices.length > 1 ? 'birthStar.birthday.possibleTitle' : 'birthStar.birthday.title', { label }),
    formatBirthdayBasis: ({ nakshatraIndex }, rule) =>
      `${getNakshatraName(nakshatraIndex)} · ${t(`birthStar.rules.${rule}.name`)}`,
    getSyllables: (nakshatraIndex) => t(`birthStar.syllables.${nakshatraIndex - 1}`).split(' '),
  };
}

export function useBirthFormatters(): BirthFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const language = useLanguage();
  return useMemo(() => createBirthFormatters(t, formatters, language), [t, formatters, language]);
}
