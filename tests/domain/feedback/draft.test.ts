import fc from 'fast-check';

import { countCharacters, validDraftSchema } from '@/domain/feedback';

import validationCases from '../../../server/tests/fixtures/feedback-validation.json';

function parseDraft(overrides) {
  return validDraftSchema.safeParse({
    category: 'problem',
    text: 'The sunrise is late.',
    replyEmail: '',
    ...overrides,
  });
}

describe('countCharacters', () => {
  test.each([
    ['', 0],
    ['  two words\n', 9],
    ['🙏🙏', 2],
    ['தமிழ்', 5],
    ['a\0b', 2],
  ])('counts %j as %i', (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });

  test('equals the code point count of the text that is sent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }), (prefix, suffix) => {
        const text = `${prefix}ten letters${suffix}`;

        expect(Array.from(parseDraft({ text }).data.text)).toHaveLength(countCharacters(text));
      }),
      { seed: 5 },
    );
  });
});

describe('validDraftSchema', () => {
  test.each(validationCases.texts)('text of $count × $description: valid is $isValid', ({ unit, count, isValid }) => {
    expect(parseDraft({ text: unit.repeat(count) }).success).toBe(isValid);
  });

  test.each(validationCases.validEmails)('accepts the reply address %j', (replyEmail) => {
    expect(parseDraft({ replyEmail }).success).toBe(true);
  });

  test.each(validationCases.invalidEmails)('rejects the reply address %j', (replyEmail) => {
    expect(parseDraft({ replyEmail }).success).toBe(false);
  });

  test.each([
    [' meena@example.com\n', 'meena@example.com'],
    ['meena१९८५@example.com', 'meena1985@example.com'],
    ['  ', ''],
  ])('normalizes the reply address %j to %j', (replyEmail, expectedEmail) => {
    expect(parseDraft({ replyEmail }).data.replyEmail).toBe(expectedEmail);
  });
});
