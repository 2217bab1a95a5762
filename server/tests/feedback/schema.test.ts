import { expect, test } from 'vitest';

import { feedbackSchema } from '@/feedback/schema';
import validationCases from '@tests/fixtures/feedback-validation.json';
import { buildFeedback } from '@tests/support/feedback';

function isAccepted(overrides) {
  return feedbackSchema.safeParse(buildFeedback(overrides)).success;
}

test.each(validationCases.texts)('text of $count × $description: valid is $isValid', ({ unit, count, isValid }) => {
  expect(isAccepted({ text: unit.repeat(count) })).toBe(isValid);
});

test.each(validationCases.validEmails)('accepts the reply address %j', (replyEmail) => {
  expect(isAccepted({ replyEmail })).toBe(true);
});

test.each([...validationCases.invalidEmails, 'meena@example.com\n', `${'a'.repeat(243)}@example.com`])(
  'rejects the reply address %j',
  (replyEmail) => {
    expect(isAccepted({ replyEmail })).toBe(false);
  },
);

test.each([
  { id: '42' },
  { id: undefined },
  { category: 'praise' },
  { text: 1234567890 },
  { text: 'A text with \0 inside' },
  { language: 'ta\r\nBcc: other@example.com' },
  { appVersion: '1'.repeat(41) },
])('rejects %j', (overrides) => {
  expect(isAccepted(overrides)).toBe(false);
});

test('accepts a language and a platform that only a newer app has', () => {
  expect(isAccepted({ language: 'gu', platform: 'windows', appVersion: '2.0.0-beta+7' })).toBe(true);
});
