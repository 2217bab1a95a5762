import { LANGUAGES } from '@/domain/language';
import { normalizeDigits } from '@/domain/text';
import { createI18n } from '@/shared/i18n';

const SCRIPTS = {
  hi: 'Devanagari',
  mr: 'Devanagari',
  ta: 'Tamil',
  te: 'Telugu',
  ml: 'Malayalam',
  kn: 'Kannada',
  bn: 'Bengali',
};

function flattenMessages(node, key = '') {
  if (typeof node === 'string') return [[key, node]];
  return Object.entries(node).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));
}

async function loadMessages(language) {
  return flattenMessages((await createI18n(language)).getResourceBundle(language, 'translation'));
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('locale %s', (language) => {
  test('has the keys and placeholders of the English locale', async () => {
    expect(getPlaceholdersByKey(await loadMessages(language))).toEqual(getPlaceholdersByKey(await loadMessages('en')));
  });

  test('has no empty message', async () => {
    expect((await loadMessages(language)).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('uses Western numerals', async () => {
    expect((await loadMessages(language)).filter(([, text]) => normalizeDigits(text) !== text)).toEqual([]);
  });

  test('uses no letter of another Indian script', async () => {
    const otherScripts = Object.values(SCRIPTS).filter((script) => script !== SCRIPTS[language]);
    const foreignLetter = new RegExp(otherScripts.map((script) => `\\p{Script=${script}}`).join('|'), 'u');
    expect((await loadMessages(language)).filter(([, text]) => foreignLetter.test(text))).toEqual([]);
  });
});
