import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { type FeedbackDraft, validDraftSchema } from '@/domain/feedback';
import { useWriteGuard } from '@/shared/ui';

import type { DraftSource } from './draft-source';
import { useFeedbackQueue } from './queue-context';
import { useClientDetails } from './use-client-details';

type FeedbackFormState = { control: Control<FeedbackDraft>; submitForm: () => void };

/** Stores each change in `source`, and on submit moves the values to the queue, at most once. */
export function useFeedbackForm(source: DraftSource, onQueued: (messageId: string) => void): FeedbackFormState {
  const { enqueueMessage } = useFeedbackQueue();
  const clientDetails = useClientDetails();
  const guardWrite = useWriteGuard();
  // A ref, because the second tap of a double tap can arrive before a state change has rendered.
  const isSubmittedRef = useRef(false);
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: source.initialDraft,
    resolver: zodResolver(validDraftSchema),
  });

  const saveValues = useEffectEvent((values: FeedbackDraft) => {
    if (!isSubmittedRef.current) void guardWrite(source.saveDraft({ ...values }));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveValues(values) }),
    [subscribe],
  );

  async function enqueueDraft(draft: FeedbackDraft): Promise<void> {
    const messageId = await enqueueMessage({ ...draft, ...clientDetails });
    await guardWrite(source.discardDraft());
    onQueued(messageId);
  }

  async function submitOnce(draft: FeedbackDraft): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const isQueued = await guardWrite(enqueueDraft(draft));
    if (!isQueued) isSubmittedRef.current = false;
  }

  return { control, submitForm: () => void handleSubmit(submitOnce)() };
}
