import type { TFunction } from 'i18next';

import { getItem } from '@/domain/arrays';

import type { BirthFormatters } from './use-birth-formatters';
import type { BirthResult } from './use-birth-result';

/** Returns `result` as plain text under `title`. The notice is included, so its uncertainty is shared with it. */
export function buildShareText(title: string, result: BirthResult, t: TFunction, formatters: BirthFormatters): string {
  const { birth, details, notice, starName, moonSign, starInterval, lunarDay, attributes, upcomingDates } = result;
  const syllables = formatters.getSyllables(birth.nakshatraIndex);
  const facts = [
    { label: t('names.terms.moonSign'), value: moonSign.value },
    { label: t('birthStar.result.lasted', { star: starName }), value: starInterval.value },
    {
      label: t('birthStar.result.syllable'),
      value: birth.pada === null ? syllables.join(', ') : getItem(syllables, birth.pada - 1),
    },
    { label: t('birthStar.result.lunarDay'), value: lunarDay.value },
    ...attributes,
    ...(upcomingDates?.birthdays ?? []).map(({ label, date, caption }) => ({
      label,
      value: `${formatters.formatDate(date, 'weekdayYear')} (${caption})`,
    })),
  ];

  const paragraphs = [
    `${title}: ${formatters.formatStar(birth)}\n${details}`,
    notice,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  ];
  return paragraphs.filter((paragraph) => paragraph !== null).join('\n\n');
}
