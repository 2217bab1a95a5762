import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type Birth,
  type BirthInput,
  birthInputSchema,
  EMPTY_BIRTH_INPUT,
  isBirthInputError,
  toBirthInput,
} from '@/domain/birth-star';

export type BirthForm = {
  input: BirthInput;
  changeInput: (changes: Partial<BirthInput>) => void;
  /** Returns the translated error of `field`. Errors appear on the first submission and then follow each change. */
  getError: (field: keyof BirthInput) => string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
};

export function useBirthForm(initialBirth: Birth | undefined, onSubmit: (birth: Birth) => Promise<void>): BirthForm {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValues, trigger } = useForm<BirthInput, unknown, Birth>({
    resolver: zodResolver(birthInputSchema),
    defaultValues: initialBirth ? toBirthInput(initialBirth) : EMPTY_BIRTH_INPUT,
  });
  const input = useWatch({ control, compute: (values: BirthInput) => values });
  const { errors, isSubmitted, isSubmitting } = formState;

  function changeInput(changes: Partial<BirthInput>): void {
    setValues(changes);
    // The fields depend on each other, so a change validates all of them.
    if (isSubmitted) void trigger();
  }

  function getError(field: keyof BirthInput): string | undefined {
    const message = errors[field]?.message;
    return isBirthInputError(message) ? t(`birthStar.errors.${message}`) : undefined;
  }

  return { input, changeInput, getError, isSubmitting, submitForm: () => void handleSubmit(onSubmit)() };
}
