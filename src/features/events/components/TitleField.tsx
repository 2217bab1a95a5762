import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme';
import { FieldError, Text, TextInput } from '@/shared/ui';

type Props = { title: string; error: string | undefined; isNewEvent: boolean; onChange: (title: string) => void };

/** A long title wraps, but it has no line breaks. */
export function TitleField({ title, error, isNewEvent, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const needsTitle = isNewEvent && title === '';

  return (
    <View style={styles.field}>
      <TextInput
        variant="title"
        weight="semibold"
        aria-label={t('events.editor.title')}
        placeholder={t('events.editor.title')}
        autoFocus={needsTitle}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={title}
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      {error !== undefined && <FieldError message={error} />}
      {/* Before the first change, the same text explains the disabled Save without marking the field as invalid. */}
      {error === undefined && needsTitle && (
        <Text variant="caption" color="textMuted">
          {t('events.errors.titleRequired')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 8, borderBottomWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
