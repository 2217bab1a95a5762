import EventBusyIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextCivilDate } from '@/domain/almanac';
import type { DayProps } from '@/features/almanac/day-props';
import { usePlaceName } from '@/features/places';
import { useFormatters } from '@/shared/i18n';
import { EmptyView } from '@/shared/ui';

export function SkippedDateView({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const placeName = usePlaceName(place);
  const nextDate = getNextCivilDate(date, place.timeZone);

  return (
    <EmptyView
      icon={EventBusyIcon}
      tone="moon"
      title={t('almanac.skippedDate.title', { place: placeName })}
      message={t('almanac.skippedDate.message', { date: formatDate(nextDate, 'dayMonthYear') })}
    />
  );
}
