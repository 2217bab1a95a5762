import ScheduleIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BirthStarProfile } from '@/domain/birth-star';
import type { BirthResult } from '@/features/birth-star/use-birth-result';
import { PlacePrompt } from '@/features/places';
import { Banner, DetailRow, RowCard, SectionTitle } from '@/shared/ui';

import { Footnote } from './Footnote';
import { MonthlyDates } from './MonthlyDates';
import { StarBirthdayCard } from './StarBirthdayCard';
import { SyllableList } from './SyllableList';

type Props = { result: BirthResult; profile: BirthStarProfile | null };

/** The cards below the ring. */
export function ResultDetails({ result, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const { birth, notice, starName, moonSign, starInterval, lunarDay, attributes } = result;

  return (
    <>
      {notice !== null && <Banner icon={ScheduleIcon} message={notice} />}
      <RowCard>
        <DetailRow label={t('names.terms.moonSign')} {...moonSign} />
        <DetailRow
          label={t('birthStar.result.lasted', { star: starName })}
          value={starInterval.value.replace(' – ', '\u00a0–\n')}
          caption={starInterval.caption}
        />
        <DetailRow label={t('birthStar.result.syllable')}>
          <SyllableList birth={birth} />
        </DetailRow>
        <DetailRow label={t('birthStar.result.lunarDay')} {...lunarDay} />
      </RowCard>
      <UpcomingDates result={result} profile={profile} />
      <SectionTitle>{t('birthStar.result.about', { star: starName })}</SectionTitle>
      <RowCard>
        {attributes.map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowCard>
    </>
  );
}

function UpcomingDates({ result: { starName, upcomingDates }, profile }: Props): ReactElement {
  const { t } = useTranslation();

  if (upcomingDates === null) {
    return (
      <>
        <SectionTitle>{t('birthStar.birthday.next')}</SectionTitle>
        <PlacePrompt size="compact" />
      </>
    );
  }

  const { birthdays, monthlyDates } = upcomingDates;
  const rule = birthdays[0]?.rule;
  return (
    <>
      {birthdays.map((birthday) => (
        <StarBirthdayCard key={birthday.sunSignIndex} birthday={birthday} profile={profile} />
      ))}
      {rule && (
        <Footnote>{`${t(`birthStar.rules.${rule}.name`)}: ${t(`birthStar.rules.${rule}.description`)}`}</Footnote>
      )}
      {monthlyDates.length > 0 && (
        <>
          <SectionTitle>{t('birthStar.birthday.monthly', { star: starName })}</SectionTitle>
          <MonthlyDates dates={monthlyDates} />
        </>
      )}
    </>
  );
}
