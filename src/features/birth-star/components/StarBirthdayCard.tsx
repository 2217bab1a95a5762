import CalendarAddIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BirthStarProfile } from '@/domain/birth-star';
import type { IsoDate } from '@/domain/time';
import { useBirthFormatters } from '@/features/birth-star/use-birth-formatters';
import type { LabelledBirthday } from '@/features/birth-star/use-birth-result';
import { useAppNavigation } from '@/shared/navigation';
import { DetailRow, RowCard } from '@/shared/ui';

import { ActionRow } from './ActionRow';

type Props = { birthday: LabelledBirthday; profile: BirthStarProfile | null };

const ONE_DAY_REMINDER_MINUTES = 1440;

/** A star birthday with its other candidate dates. That of a saved profile can be added to the calendar. */
export function StarBirthdayCard({ birthday, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatBirthdayBasis, formatBirthdayTitle } = useBirthFormatters();
  const navigation = useAppNavigation();
  const { label, caption, date, rule, alternative, otherOccurrenceDate } = birthday;

  function openEventEditor(savedProfile: BirthStarProfile): void {
    navigation.navigate('EventEditor', {
      date,
      title: formatBirthdayTitle(savedProfile),
      notes: formatBirthdayBasis(savedProfile, rule),
      allDay: true,
      reminderMinutes: ONE_DAY_REMINDER_MINUTES,
    });
  }

  return (
    <RowCard>
      <DateRow label={label} date={date} caption={caption} />
      {alternative && (
        <DateRow
          label={alternative.rules.map((otherRule) => t(`birthStar.rules.${otherRule}.name`)).join(', ')}
          date={alternative.date}
        />
      )}
      {otherOccurrenceDate !== null && (
        <DateRow label={t('birthStar.birthday.otherOccurrence')} date={otherOccurrenceDate} />
      )}
      {profile && (
        <ActionRow icon={CalendarAddIcon} title={t('common.addToCalendar')} onPress={() => openEventEditor(profile)} />
      )}
    </RowCard>
  );
}

function DateRow({ label, date, caption }: { label: string; date: IsoDate; caption?: string }): ReactElement {
  const { formatDate } = useBirthFormatters();
  const navigation = useAppNavigation();
  return (
    <DetailRow
      label={label}
      value={formatDate(date, 'weekdayYear')}
      caption={caption}
      onPress={() => navigation.navigate('Day', { date })}
    />
  );
}
