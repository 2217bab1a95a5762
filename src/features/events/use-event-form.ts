import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type CalendarEvent,
  createEventFieldsSchema,
  EVENT_FIELD_ERRORS,
  type EventFields,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/events';
import { MAX_YEAR, MIN_YEAR } from '@/domain/time';

const ERROR_LIMITS = {
  maxTitleLength: MAX_TITLE_LENGTH,
  maxNotesLength: MAX_NOTES_LENGTH,
  minYear: MIN_YEAR,
  maxYear: MAX_YEAR,
};

export type EventForm = {
  fields: EventFields;
  isDirty: boolean;
  canSubmit: boolean;
  /** Applies `changes` together, because `allDay` decides the type of `start` and `end`, and validates every field. */
  changeFields: (changes: Partial<EventFields>) => void;
  getErrorMessage: (name: keyof EventFields) => string | undefined;
  submitForm: (onValid: (fields: EventFields) => Promise<void>) => void;
};

export function useEventForm(initialFields: EventFields, original: CalendarEvent | null): EventForm {
  const { t } = useTranslation();
  const resolver = useMemo(() => zodResolver(createEventFieldsSchema(original)), [original]);
  const { control, formState, handleSubmit, setValues, trigger } = useForm({ resolver, defaultValues: initialFields });
  const { errors, isDirty, isSubmitting, isValid } = formState;
  const fields = useWatch({ control, compute: (values) => values });

  return {
    fields,
    isDirty,
    canSubmit: isValid && !isSubmitting,
    changeFields: (changes) => {
      setValues(changes, { shouldDirty: true });
      void trigger();
    },
    getErrorMessage: (name) => {
      const errorCode = EVENT_FIELD_ERRORS.find((code) => code === errors[name]?.message);
      return errorCode && t(`events.errors.${errorCode}`, ERROR_LIMITS);
    },
    submitForm: (onValid) => void handleSubmit((values) => onValid(values))(),
  };
}
