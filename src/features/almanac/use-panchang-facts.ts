import { useTranslation } from 'react-i18next';

import {
  computeAlmanacDay,
  computeDayElements,
  type DayElement,
  getKaranaNumber,
  getKetuLongitude,
  getNextIndex,
} from '@/domain/almanac';
import { getItem } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';
import { useFormatters } from '@/shared/i18n';

import { useDayFormatters } from './use-day-formatters';

export type PanchangTerm = DayElement | 'rahu' | 'ketu' | 'abhijit';

/** The texts of one row. */
export type Fact = { label: string; value: string; caption?: string };

export function usePanchangFacts(date: IsoDate, place: GeoLocation): Record<PanchangTerm, Fact> {
  const { t } = useTranslation();
  const { getTithiName, getFullTithiName, getNakshatraName, getSignName, formatSignPosition } = useFormatters();
  const { formatInstant, formatInterval } = useDayFormatters(date, place);
  const { rahuLongitude, abhijit } = computeAlmanacDay(date, place);

  const nameGetters: Record<DayElement, (index: number) => string> = {
    tithi: getTithiName,
    nakshatra: getNakshatraName,
    yoga: (index) => t(`names.yogas.${index - 1}`),
    karana: (index) => t(`names.karanas.${getKaranaNumber(index) - 1}`),
    moonSign: getSignName,
  };

  /** The caption has a line for each change before the next sunrise, or the first change after it when there is none. */
  function describeElement(element: DayElement): Fact {
    const getName = nameGetters[element];
    const spans = computeDayElements(date, place)[element];
    const lastsAllDay = spans.length === 1;
    const sunriseIndex = getItem(spans, 0).index;
    const name = element === 'tithi' ? getFullTithiName(sunriseIndex) : getName(sunriseIndex);
    const captionLines = (lastsAllDay ? spans : spans.slice(0, -1)).map(({ index, end }) =>
      t('almanac.untilThen', { time: formatInstant(end), next: getName(getNextIndex(element, index)) }),
    );
    return {
      label: element === 'tithi' ? t('almanac.lunarDay') : t(`names.terms.${element}`),
      value: lastsAllDay ? t('almanac.allDay', { name }) : name,
      caption: captionLines.join('\n'),
    };
  }

  return {
    tithi: describeElement('tithi'),
    nakshatra: describeElement('nakshatra'),
    yoga: describeElement('yoga'),
    karana: describeElement('karana'),
    moonSign: describeElement('moonSign'),
    rahu: { label: t('almanac.ascendingNode'), value: formatSignPosition(rahuLongitude) },
    ketu: { label: t('almanac.descendingNode'), value: formatSignPosition(getKetuLongitude(rahuLongitude)) },
    abhijit: {
      label: t('names.terms.abhijit'),
      value: abhijit ? formatInterval(abhijit) : t('almanac.segments.noAbhijit'),
    },
  };
}
