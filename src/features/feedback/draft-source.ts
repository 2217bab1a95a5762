import { EMPTY_DRAFT, type FeedbackDraft, type FeedbackMessage, isDraftSubmitted } from '@/domain/feedback';
import type { FeedbackStores } from '@/stores/feedback';

/** Where the form's values are stored until they are queued: the draft, or a rejected message. */
export type DraftSource = {
  initialDraft: FeedbackDraft;
  saveDraft: (draft: FeedbackDraft) => Promise<void>;
  discardDraft: () => Promise<void>;
};

export function createNewMessageSource(stores: FeedbackStores): DraftSource {
  const { value, updateValue } = stores.draft.getState();
  return {
    initialDraft: isDraftSubmitted(value, stores.messages.getState().records) ? EMPTY_DRAFT : value,
    saveDraft: (draft) => updateValue(() => draft),
    discardDraft: () => updateValue(() => EMPTY_DRAFT),
  };
}

export function createRejectedMessageSource(stores: FeedbackStores, message: FeedbackMessage): DraftSource {
  const { saveRecords, removeRecords } = stores.messages.getState();
  return {
    initialDraft: { category: message.category, text: message.text, replyEmail: message.replyEmail },
    saveDraft: (draft) => saveRecords([{ ...message, ...draft }]),
    discardDraft: () => removeRecords([message.id]),
  };
}
