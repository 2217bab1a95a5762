import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedbackMessage } from '@/domain/feedback';
import { Confirmation } from '@/features/feedback/components/Confirmation';
import { FeedbackForm } from '@/features/feedback/components/FeedbackForm';
import { MessageList } from '@/features/feedback/components/MessageList';
import { createNewMessageSource, createRejectedMessageSource } from '@/features/feedback/draft-source';
import { useMessages } from '@/features/feedback/use-messages';
import { BackHeader, Banner, Screen, ScrollBody } from '@/shared/ui';
import { useStores } from '@/stores/stores-context';

type Mode = { name: 'compose' } | { name: 'edit'; message: FeedbackMessage } | { name: 'confirm'; messageId: string };

function FeedbackBody(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores().feedback;
  const messages = useMessages();
  const [mode, setMode] = useState<Mode>({ name: 'compose' });

  const composeMessage = (): void => setMode({ name: 'compose' });
  const editMessage = (message: FeedbackMessage): void => setMode({ name: 'edit', message });
  const confirmMessage = (messageId: string): void => setMode({ name: 'confirm', messageId });

  if (mode.name === 'edit') {
    const actions = [{ label: t('feedback.form.finishLater'), onPress: composeMessage }];
    return (
      <FeedbackForm
        key={mode.message.id}
        source={createRejectedMessageSource(stores, mode.message)}
        banner={<Banner icon={EditIcon} tone="accent" message={t('feedback.form.editing')} actions={actions} />}
        onQueued={confirmMessage}
      />
    );
  }

  const confirmedMessage = mode.name === 'confirm' && messages.find(({ id }) => id === mode.messageId);
  if (confirmedMessage) {
    return (
      <ScrollBody>
        <Confirmation message={confirmedMessage} onEdit={editMessage} onWriteAnother={composeMessage} />
        <MessageList onEdit={editMessage} />
      </ScrollBody>
    );
  }

  return (
    <FeedbackForm source={createNewMessageSource(stores)} onQueued={confirmMessage}>
      <MessageList onEdit={editMessage} />
    </FeedbackForm>
  );
}

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('feedback.title')} />
      <FeedbackBody />
    </Screen>
  );
}
