import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedbackMessage } from '@/domain/feedback';
import { STATUS_STYLES } from '@/features/feedback/status-styles';
import { useMessageStatus, useStatusExplanation } from '@/features/feedback/use-message-status';
import { EmptyView, useAnnouncement } from '@/shared/ui';

type Props = { message: FeedbackMessage; onEdit: (message: FeedbackMessage) => void; onWriteAnother: () => void };

/** Replaces the form after Send, and follows `message` until it is sent. */
export function Confirmation({ message, onEdit, onWriteAnother }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useMessageStatus(message);
  const explanation = useStatusExplanation(message);
  const action =
    status === 'rejected'
      ? { label: t('common.edit'), onPress: () => onEdit(message) }
      : { label: t('feedback.confirmation.writeAnother'), onPress: onWriteAnother };
  useAnnouncement(explanation);

  return (
    <View>
      <EmptyView
        icon={STATUS_STYLES[status].illustrationIcon}
        tone={STATUS_STYLES[status].tone}
        title={t(`feedback.confirmation.${status}`)}
        message={explanation}
        action={{ ...action, variant: 'secondary' }}
      />
    </View>
  );
}
