import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarEvent } from '@/domain/events';
import type { EventForm } from '@/features/events/use-event-form';
import { RowCard, TextField } from '@/shared/ui';

import { ReminderRow } from './ReminderRow';
import { ScheduleCard } from './ScheduleCard';
import { SyncRow } from './SyncRow';
import { TitleField } from './TitleField';

type Props = { form: EventForm; storedEvent: CalendarEvent | null };

export function EventFormFields({ form, storedEvent }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, changeFields, getErrorMessage } = form;

  return (
    <>
      <TitleField
        title={fields.title}
        error={getErrorMessage('title')}
        isNewEvent={storedEvent === null}
        onChange={(title) => changeFields({ title })}
      />
      <ScheduleCard form={form} />
      <RowCard>
        <ReminderRow
          fields={fields}
          isImported={storedEvent?.isImported ?? false}
          onChange={(reminderMinutes) => changeFields({ reminderMinutes })}
        />
        <SyncRow
          syncEnabled={fields.syncEnabled}
          storedEvent={storedEvent}
          onChange={(syncEnabled) => changeFields({ syncEnabled })}
        />
      </RowCard>
      <TextField
        multiline
        isLabelHidden
        label={t('events.editor.notes')}
        placeholder={t('events.editor.notes')}
        value={fields.notes ?? ''}
        error={getErrorMessage('notes')}
        onChangeText={(notes) => changeFields({ notes: notes === '' ? null : notes })}
        style={styles.notes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Longer notes scroll inside the field, which then fits above the keyboard.
  notes: { minHeight: 112, maxHeight: 224 },
});
