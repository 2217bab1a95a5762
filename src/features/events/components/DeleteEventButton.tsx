import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/domain/events';
import { Button, Dialog, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

type Props = { event: CalendarEvent; isInGoogle: boolean; onDeleted: () => void };

export function DeleteEventButton({ event, isInGoogle, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { events } = useStores();
  const guardWrite = useWriteGuard();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteEvent(): Promise<void> {
    setIsDialogOpen(false);
    if (await guardWrite(events.getState().deleteEvent(event))) onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={DeleteIcon}
        label={t('events.delete.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('events.delete.title')}
          message={t(isInGoogle ? 'events.delete.syncedMessage' : 'events.delete.localMessage')}
          actions={[{ label: t('common.delete'), variant: 'danger', onPress: () => void deleteEvent() }]}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
