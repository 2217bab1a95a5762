import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedbackMessage, sortNewestFirst } from '@/domain/feedback';
import { useFeedbackQueue } from '@/features/feedback/queue-context';
import { useMessages } from '@/features/feedback/use-messages';
import { RowCard, SectionTitle, useToast, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores/stores-context';

import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';

/** "Your messages". A row opens a sheet with the whole message and its actions. */
export function MessageList({ onEdit }: { onEdit: (message: FeedbackMessage) => void }): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores().feedback;
  const { saveMessage } = useFeedbackQueue();
  const showToast = useToast();
  const guardWrite = useWriteGuard();
  const messages = useMessages();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = messages.find(({ id }) => id === selectedId);

  async function deleteMessage(message: FeedbackMessage): Promise<void> {
    setSelectedId(null);
    if (!(await guardWrite(stores.messages.getState().removeRecords([message.id])))) return;
    showToast(t('feedback.messages.deleted'), {
      label: t('common.undo'),
      onPress: () => void guardWrite(saveMessage(message)),
    });
  }

  if (messages.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('feedback.messages.title')}</SectionTitle>
      <RowCard>
        {sortNewestFirst(messages).map((message) => (
          <MessageRow key={message.id} message={message} onPress={() => setSelectedId(message.id)} />
        ))}
      </RowCard>
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          onEdit={() => onEdit(selectedMessage)}
          onDelete={() => void deleteMessage(selectedMessage)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
