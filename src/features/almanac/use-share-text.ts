import { useTranslation } from 'react-i18next';

import { computeAlmanacDay, getLocalNoon } from '@/domain/almanac';
import type { NamedLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';
import { useRegionalDateLabel } from '@/features/festivals';
import { usePlaceName } from '@/features/places';
import { formatZoneName, useFormatters } from '@/shared/i18n';

import { useDayFormatters } from './use-day-formatters';
import { type Fact, usePanchangFacts } from './use-panchang-facts';
import { useSkyTimes } from './use-sky-times';

function formatFact({ label, value, caption }: Fact): string {
  const text = caption === undefined ? value : `${value} (${caption})`;
  return `${label}: ${text.replaceAll('\n', ', ')}`;
}

/** Returns the day's almanac as plain text. It always names the zone, because the recipient's is unknown. */
export function useShareText(date: IsoDate, place: NamedLocation): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatInterval } = useDayFormatters(date, place);
  const placeName = usePlaceName(place);
  const regionalDate = useRegionalDateLabel(date);
  const skyTimes = useSkyTimes(date, place);
  const facts = usePanchangFacts(date, place);
  const { segments, abhijit } = computeAlmanacDay(date, place);

  const zoneName = formatZoneName(getLocalNoon(date, place), place.timeZone);
  const kalamFacts = segments.flatMap((segment): Fact[] =>
    segment.kalam ? [{ label: t(`names.terms.${segment.kalam}`), value: formatInterval(segment) }] : [],
  );
  const paragraphs = [
    [formatDate(date, 'full'), regionalDate, `${placeName} (${zoneName})`].filter(Boolean),
    [...skyTimes.sun, ...skyTimes.moon].map(formatFact),
    [facts.tithi, facts.nakshatra, facts.yoga, facts.karana, facts.moonSign].map(formatFact),
    (abhijit ? [...kalamFacts, facts.abhijit] : kalamFacts).map(formatFact),
  ];
  return paragraphs
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
}
