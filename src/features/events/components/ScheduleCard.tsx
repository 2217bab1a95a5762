import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createDefaultSchedule, toAllDaySchedule, toTimedSchedule } from '@/domain/event-editing';
import { getSchedule, type TimedSchedule } from '@/domain/events';
import type { EventForm } from '@/features/events/use-event-form';
import { useDeviceTimeZone, useServices } from '@/platform';
import { RowCard, SwitchRow } from '@/shared/ui';

import { BoundaryRow } from './BoundaryRow';
import { RahuKalamNote } from './RahuKalamNote';

export function ScheduleCard({ form }: { form: EventForm }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const timeZone = useDeviceTimeZone();
  // Turning "All day" off again restores these times.
  const lastTimedSchedule = useRef<TimedSchedule>(null);
  const { changeFields, getErrorMessage } = form;
  const schedule = getSchedule(form.fields);
  const endError = getErrorMessage('end');

  function toggleAllDay(): void {
    if (schedule.allDay) {
      const template = lastTimedSchedule.current ?? createDefaultSchedule(schedule.start, clock.getNow(), timeZone);
      changeFields(toTimedSchedule(schedule, template, timeZone));
    } else {
      lastTimedSchedule.current = schedule;
      changeFields(toAllDaySchedule(schedule, timeZone));
    }
  }

  return (
    <>
      <RowCard>
        <SwitchRow title={t('events.allDay')} value={schedule.allDay} onValueChange={toggleAllDay} />
        <BoundaryRow boundary="start" schedule={schedule} error={getErrorMessage('start')} onChange={changeFields} />
        <BoundaryRow boundary="end" schedule={schedule} error={endError} onChange={changeFields} />
      </RowCard>
      {!schedule.allDay && endError === undefined && <RahuKalamNote schedule={schedule} />}
    </>
  );
}
