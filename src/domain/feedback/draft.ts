import { z } from 'zod';

import { normalizeDigits } from '@/domain/text';

export const FEEDBACK_CATEGORIES = ['suggestion', 'problem'] as const;

export const MIN_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Trims `text` and drops U+0000, which the server cannot store and the user cannot see. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Counts the Unicode code points that are sent, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** The fields of the form as typed, valid or not. */
export const feedbackDraftSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z.string(),
  replyEmail: z.string(),
});

export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

/** Accepts the drafts that the server accepts, and normalizes them. */
export const validDraftSchema = feedbackDraftSchema.extend({
  text: z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) >= MIN_TEXT_LENGTH && countCharacters(text) <= MAX_TEXT_LENGTH),
  replyEmail: z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .refine((replyEmail) => replyEmail === '' || emailSchema.safeParse(replyEmail).success),
});

export const EMPTY_DRAFT: FeedbackDraft = { category: 'suggestion', text: '', replyEmail: '' };
