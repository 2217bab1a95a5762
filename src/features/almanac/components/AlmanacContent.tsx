import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeAlmanacDay, isSkippedDate } from '@/domain/almanac';
import type { DayProps } from '@/features/almanac/day-props';
import { usePanchangFacts } from '@/features/almanac/use-panchang-facts';
import { FamilySection } from '@/features/birth-star';
import { RowCard, SectionTitle } from '@/shared/ui';

import { DaySegments } from './DaySegments';
import { SkippedDateView } from './SkippedDateView';
import { SkyTimesCard } from './SkyTimesCard';
import { TermRow } from './TermRow';

export function AlmanacContent({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const facts = usePanchangFacts(date, place);
  if (isSkippedDate(date, place.timeZone)) return <SkippedDateView date={date} place={place} />;

  return (
    <>
      <SkyTimesCard date={date} place={place} />
      <RowCard>
        <TermRow term="tithi" facts={facts} />
        <TermRow term="nakshatra" facts={facts} />
        <TermRow term="rahu" facts={facts} />
        <TermRow term="ketu" facts={facts} />
      </RowCard>
      <SectionTitle>{t('almanac.segments.title')}</SectionTitle>
      <DaySegments date={date} place={place} />
      <SectionTitle>{t('almanac.morePanchang')}</SectionTitle>
      <RowCard>
        {computeAlmanacDay(date, place).daylight && <TermRow term="abhijit" facts={facts} />}
        <TermRow term="yoga" facts={facts} />
        <TermRow term="karana" facts={facts} />
        <TermRow term="moonSign" facts={facts} />
      </RowCard>
      <FamilySection date={date} place={place} />
    </>
  );
}
