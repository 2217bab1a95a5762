import EventBusyIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalendarEvent, type EventFields, hasGoogleCopy } from '@/domain/events';
import { useEventForm } from '@/features/events/use-event-form';
import { useEvents } from '@/features/events/use-events';
import { useSaveEvent } from '@/features/events/use-save-event';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, Button, Screen, ScrollBody, TitleBar } from '@/shared/ui';

import { DeleteEventButton } from './DeleteEventButton';
import { DiscardGuard } from './DiscardGuard';
import { EventFormFields } from './EventFormFields';
import { StopSyncDialog } from './StopSyncDialog';

type Props = {
  initialFields: EventFields;
  /** The event as it was when the editor opened, or `null` for a new event. */
  original: CalendarEvent | null;
};

export function EventEditor({ initialFields, original }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const events = useEvents();
  const form = useEventForm(initialFields, original);
  const saveEvent = useSaveEvent(original);
  const [isStopSyncDialogOpen, setIsStopSyncDialogOpen] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  const storedEvent = original && events.findById(original.id);
  const isInGoogle = storedEvent !== null && storedEvent.syncEnabled && hasGoogleCopy(storedEvent);
  const wasDeletedInGoogle = original !== null && hasGoogleCopy(original) && storedEvent === null && !isClosing;

  // Navigation follows the render that turns DiscardGuard off.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function saveAndClose(options: { removeFromGoogle: boolean }): void {
    setIsStopSyncDialogOpen(false);
    form.submitForm(async (fields) => setIsClosing(await saveEvent(fields, options)));
  }

  function handleSavePress(): void {
    if (isInGoogle && !form.fields.syncEnabled) setIsStopSyncDialogOpen(true);
    else saveAndClose({ removeFromGoogle: false });
  }

  return (
    <Screen coversTabBar>
      <TitleBar
        title={t(original ? 'events.editor.editTitle' : 'events.editor.newTitle')}
        left={<Button variant="muted" label={t('common.cancel')} onPress={() => navigation.goBack()} />}
        right={
          <Button
            variant="text"
            label={t('common.save')}
            isDisabled={!form.canSubmit || isClosing}
            onPress={handleSavePress}
          />
        }
      />
      <ScrollBody>
        {wasDeletedInGoogle && <Banner icon={EventBusyIcon} message={t('events.editor.deletedInGoogle')} />}
        <EventFormFields form={form} storedEvent={storedEvent} />
        {original && !wasDeletedInGoogle && (
          <DeleteEventButton event={original} isInGoogle={isInGoogle} onDeleted={() => setIsClosing(true)} />
        )}
      </ScrollBody>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !isClosing} />
      {isStopSyncDialogOpen && (
        <StopSyncDialog onChoose={saveAndClose} onCancel={() => setIsStopSyncDialogOpen(false)} />
      )}
    </Screen>
  );
}
