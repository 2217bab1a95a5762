import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FeedbackDraft } from '@/domain/feedback';
import { TextField } from '@/shared/ui';

export function ReplyEmailField({ control }: { control: Control<FeedbackDraft> }): ReactElement {
  const { t } = useTranslation();

  return (
    <Controller
      control={control}
      name="replyEmail"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('feedback.form.replyEmail')}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error && t('feedback.errors.invalidEmail')}
        />
      )}
    />
  );
}
