import EventBusyIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDefaultSchedule } from '@/domain/event-editing';
import { type EventSchedule, getContent } from '@/domain/events';
import { type Instant, roundToMinute } from '@/domain/time';
import { EventEditor } from '@/features/events/components/EventEditor';
import { useEvents } from '@/features/events/use-events';
import { useAccountEmail } from '@/features/sync';
import { useDeviceTimeZone, useNow } from '@/platform';
import { type NewEventParams, type ScreenProps, useAppNavigation } from '@/shared/navigation';
import { BackHeader, EmptyView, Screen } from '@/shared/ui';

export function EventEditorScreen({ route: { params } }: ScreenProps<'EventEditor'>): ReactElement {
  return 'eventId' in params ? <ExistingEventEditor eventId={params.eventId} /> : <NewEventEditor params={params} />;
}

function buildInitialSchedule(
  { date, allDay, interval }: NewEventParams,
  now: Instant,
  timeZone: string,
): EventSchedule {
  if (interval) return { allDay: false, start: roundToMinute(interval.start), end: roundToMinute(interval.end) };
  return allDay ? { allDay, start: date, end: date } : createDefaultSchedule(date, now, timeZone);
}

function NewEventEditor({ params }: { params: NewEventParams }): ReactElement {
  const { title = '', notes = null, reminderMinutes = null } = params;
  const schedule = buildInitialSchedule(params, useNow(), useDeviceTimeZone());
  const syncEnabled = useAccountEmail() !== null;
  return <EventEditor original={null} initialFields={{ title, notes, ...schedule, reminderMinutes, syncEnabled }} />;
}

function ExistingEventEditor({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const events = useEvents();
  // A sync that changes or deletes the event must not replace what the user is typing.
  const [original] = useState(() => events.findById(eventId));

  if (original === null || original.isDeleted) {
    return (
      <Screen coversTabBar>
        <BackHeader title={t('events.editor.editTitle')} />
        <EmptyView
          icon={EventBusyIcon}
          title={t('events.editor.missing')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const { reminderMinutes, syncEnabled } = original;
  return <EventEditor original={original} initialFields={{ ...getContent(original), reminderMinutes, syncEnabled }} />;
}
