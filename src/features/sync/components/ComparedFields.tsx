import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ContentField, type EventContent, listChangedFields } from '@/domain/events';
import { findTextDifference } from '@/domain/sync';
import { useFieldFormatter } from '@/features/sync/use-field-formatter';
import { createThemedStyles } from '@/shared/theme';
import { Badge, Text } from '@/shared/ui';

type Props = { content: EventContent; comparedContent: EventContent };

function ComparedField({ field, content, comparedContent }: Props & { field: ContentField }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatField = useFieldFormatter();
  const isDifferent = listChangedFields(content, comparedContent).includes(field);
  const text = formatField(content, field);
  const { prefix, difference, suffix } = findTextDifference(text, formatField(comparedContent, field));

  return (
    <View accessible>
      <View style={styles.labelRow}>
        <Text variant="caption" color="textMuted">
          {t(`sync.conflict.fields.${field}`)}
        </Text>
        {isDifferent && <Badge tone="sun" size="small" label={t('sync.conflict.different')} />}
      </View>
      <Text>
        {text === '' ? '—' : prefix}
        <Text weight="semibold" color="sunText" style={styles.difference}>
          {difference}
        </Text>
        {suffix}
      </Text>
    </View>
  );
}

/** Shows `content`, and marks the fields and words in which it differs from `comparedContent`. */
export function ComparedFields(props: Props): ReactElement {
  const hasNotes = props.content.notes !== null || props.comparedContent.notes !== null;
  return (
    <>
      <ComparedField field="title" {...props} />
      <ComparedField field="schedule" {...props} />
      {hasNotes && <ComparedField field="notes" {...props} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelRow: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  difference: { backgroundColor: colors.sunBackground },
}));
