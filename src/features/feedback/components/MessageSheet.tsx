import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FeedbackMessage } from '@/domain/feedback';
import { STATUS_STYLES } from '@/features/feedback/status-styles';
import { useCreatedAtText } from '@/features/feedback/use-created-at-text';
import { useMessageStatus, useStatusExplanation } from '@/features/feedback/use-message-status';
import { Banner, Button, Card, Sheet, Text } from '@/shared/ui';

import { SendNowButton } from './SendNowButton';

type Props = { message: FeedbackMessage; onEdit: () => void; onDelete: () => void; onClose: () => void };

export function MessageSheet({ message, onEdit, onDelete, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useMessageStatus(message);
  const explanation = useStatusExplanation(message);
  const createdAtText = useCreatedAtText(message);
  const { icon, tone } = STATUS_STYLES[status];
  const isSending = status === 'sending';

  return (
    <Sheet title={t(`feedback.categories.${message.category}`)} onClose={onClose}>
      <Banner icon={icon} tone={tone} message={explanation} />
      <Card style={styles.card}>
        <Text selectable>{message.text}</Text>
        <Text variant="caption" color="textMuted">
          {[createdAtText, message.replyEmail].filter(Boolean).join(' · ')}
        </Text>
      </Card>
      {message.state === 'queued' && <SendNowButton isSending={isSending} />}
      {message.state === 'rejected' && <Button label={t('common.edit')} onPress={onEdit} />}
      <Button variant="danger" label={t('common.delete')} isDisabled={isSending} onPress={onDelete} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
