import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH, profileLabelSchema } from '@/domain/birth-star';
import { Button, FieldError, Sheet, TextField } from '@/shared/ui';

type Props = {
  title: string;
  initialLabel: string;
  /** When it rejects, the sheet stays open with the text and an error. */
  onSave: (label: string) => Promise<void>;
  onClose: () => void;
};

export function LabelSheet({ title, initialLabel, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileLabelSchema),
    defaultValues: { label: initialLabel },
  });
  const { field } = useController({ control, name: 'label' });

  const submitLabel = handleSubmit(async ({ label }) => {
    try {
      await onSave(label);
      onClose();
    } catch {
      setError('root', { message: t('common.saveFailed') });
    }
  });

  return (
    <Sheet title={title} actionLabel={t('common.cancel')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('birthStar.profiles.name')}
        value={field.value}
        error={formState.errors.label && t('birthStar.profiles.nameRequired')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitLabel()}
      />
      {formState.errors.root?.message !== undefined && <FieldError message={formState.errors.root.message} />}
      <Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={() => void submitLabel()} />
    </Sheet>
  );
}
