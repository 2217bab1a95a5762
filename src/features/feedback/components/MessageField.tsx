import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countCharacters, type FeedbackDraft, MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from '@/domain/feedback';
import { Text, TextField } from '@/shared/ui';

/** It has no `maxLength`, which would count UTF-16 units and truncate pasted text. */
export function MessageField({ control }: { control: Control<FeedbackDraft> }): ReactElement {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'text' });
  const characterCount = countCharacters(value);
  const isTooLong = characterCount > MAX_TEXT_LENGTH;

  function getError(): string | undefined {
    if (isTooLong) return t('feedback.errors.tooLong', { limit: MAX_TEXT_LENGTH });
    if (fieldState.invalid && characterCount < MIN_TEXT_LENGTH)
      return t('feedback.errors.tooShort', { limit: MIN_TEXT_LENGTH });
    return undefined;
  }

  return (
    <TextField
      ref={ref}
      multiline
      isLabelHidden
      label={t('feedback.form.text')}
      placeholder={t(`feedback.form.placeholders.${category}`)}
      value={value}
      onChangeText={onChange}
      error={getError()}
      style={styles.input}
      footer={
        <Text
          aria-label={t('feedback.form.counter', { characterCount, limit: MAX_TEXT_LENGTH })}
          variant="small"
          color={isTooLong ? 'danger' : 'textMuted'}
          align="right"
          isTabular
          style={styles.counter}
        >
          {characterCount} / {MAX_TEXT_LENGTH}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 124, maxHeight: 220, paddingBottom: 0 },
  counter: { paddingHorizontal: 15, paddingTop: 4, paddingBottom: 10 },
});
