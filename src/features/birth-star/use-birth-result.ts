import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Birth,
  getRulingPlanet,
  listMonthlyStarDates,
  listNextStarBirthdays,
  type StarBirthday,
} from '@/domain/birth-star';
import { getLocationName } from '@/domain/places';
import type { IsoDate } from '@/domain/time';
import { useActivePlace } from '@/features/places';
import { useToday } from '@/platform';
import { useLanguage } from '@/shared/i18n';
import { useCalendarTradition } from '@/stores';

import { type BirthDescription, describeBirth } from './describe-birth';
import { useBirthFormatters } from './use-birth-formatters';

/** `caption` names the rule and the place. */
export type LabelledBirthday = StarBirthday & { label: string; caption: string };

type UpcomingDates = { birthdays: LabelledBirthday[]; monthlyDates: IsoDate[] };

export type BirthResult = BirthDescription & {
  birth: Birth;
  starName: string;
  /** The star's ruling planet, deity and symbol. */
  attributes: { label: string; value: string }[];
  /** `null` until the user has chosen a place. */
  upcomingDates: UpcomingDates | null;
};

function useUpcomingDates(birth: Birth, sankrantiTime: string | null): UpcomingDates | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const place = useActivePlace();
  const tradition = useCalendarTradition();
  const today = useToday(place?.timeZone);

  return useMemo(() => {
    if (place === null) return null;

    function getLabel({ sunSignIndex }: StarBirthday): string {
      if (sankrantiTime === null) return t('birthStar.birthday.next');
      const condition = sunSignIndex === birth.sunSignIndices[0] ? 'ifBefore' : 'ifAfter';
      return t(`birthStar.birthday.${condition}`, { time: sankrantiTime });
    }

    return {
      birthdays: listNextStarBirthdays(birth, today, { place, tradition }).map((birthday) => ({
        ...birthday,
        label: getLabel(birthday),
        caption: `${t(`birthStar.rules.${birthday.rule}.name`)} · ${getLocationName(place, language)}`,
      })),
      monthlyDates: listMonthlyStarDates(birth, today, { place, tradition }),
    };
  }, [birth, language, place, sankrantiTime, t, today, tradition]);
}

export function useBirthResult(birth: Birth): BirthResult {
  const { t } = useTranslation();
  const formatters = useBirthFormatters();
  const description = useMemo(() => describeBirth(birth, t, formatters), [birth, formatters, t]);
  const upcomingDates = useUpcomingDates(birth, description.sankrantiTime);
  const { nakshatraIndex } = birth;

  return {
    ...description,
    birth,
    starName: formatters.getNakshatraName(nakshatraIndex),
    attributes: [
      { label: t('birthStar.result.planet'), value: t(`birthStar.planets.${getRulingPlanet(nakshatraIndex)}`) },
      { label: t('birthStar.result.deity'), value: t(`birthStar.deities.${nakshatraIndex - 1}`) },
      { label: t('birthStar.result.symbol'), value: t(`birthStar.symbols.${nakshatraIndex - 1}`) },
    ],
    upcomingDates,
  };
}
