import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedbackMessage } from '@/domain/feedback';
import { STATUS_STYLES } from '@/features/feedback/status-styles';
import { useCreatedAtText } from '@/features/feedback/use-created-at-text';
import { useMessageStatus } from '@/features/feedback/use-message-status';
import { Badge, Text, Touchable } from '@/shared/ui';

type Props = { message: FeedbackMessage; onPress: () => void };

export function MessageRow({ message, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useMessageStatus(message);
  const createdAtText = useCreatedAtText(message);
  const statusLabel = t(`feedback.statuses.${status}`);
  const caption = `${t(`feedback.categories.${message.category}`)} · ${createdAtText}`;

  return (
    <Touchable accessibilityLabel={`${statusLabel}, ${caption}, ${message.text}`} onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        <Text numberOfLines={1}>{message.text.replace(/\s+/g, ' ')}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      <Badge label={statusLabel} tone={STATUS_STYLES[status].tone} icon={STATUS_STYLES[status].icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
