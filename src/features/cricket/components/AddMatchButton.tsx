import CalendarAddIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/cricket';
import { HOUR_MS } from '@/domain/time';
import { formatMatchTitle, joinTexts } from '@/features/cricket/match-text';
import { useMatchStart } from '@/features/cricket/use-match-texts';
import { type NewEventParams, useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

/** The provider gives no end time. */
const EVENT_DURATION_MS = 3 * HOUR_MS;

function getEventTiming({ startsAt }: Match): Partial<NewEventParams> {
  if (startsAt === null) return { allDay: true };
  const start = Date.parse(startsAt);
  return { interval: { start, end: start + EVENT_DURATION_MS }, reminderMinutes: 10 };
}

export function AddMatchButton({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { date } = useMatchStart(match);
  if (date === null) return null;

  const notes = joinTexts([match.label, match.series, match.venue]);
  const params = { ...getEventTiming(match), date, title: formatMatchTitle(t, match), notes };
  return (
    <Button
      variant="secondary"
      icon={CalendarAddIcon}
      label={t('common.addToCalendar')}
      onPress={() => navigation.navigate('EventEditor', params)}
    />
  );
}
