// The city generator builds its indexes with these functions: run `npm run generate:data` after changing them.
import { normalizeSearchText } from '@/domain/text';

/** Letters without a Unicode decomposition, and the Malayalam chillus, which keyboards encode in two ways. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
};

const LETTER_WITH_EQUIVALENT = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');
const APOSTROPHE_OR_NUKTA = /['`‘’ʻ]|\u093c/g;

/** Latin letters, digits and the Indic scripts from Devanagari to Malayalam. */
const WORD = /[\u0900-\u0d7fa-z0-9]+/g;

/** Returns the words of `text` in their comparison form, without punctuation. */
export function splitSearchWords(text: string): string[] {
  const comparableText = normalizeSearchText(text)
    .replace(APOSTROPHE_OR_NUKTA, '')
    .replace(LETTER_WITH_EQUIVALENT, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
  return comparableText.match(WORD) ?? [];
}

export function toSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** Merges the usual romanizations of an Indian name: `vishakapatnam` and `visakhapatnam` have one phonetic key. */
export function toPhoneticKey(searchKey: string): string {
  return searchKey
    .replace(/ee|y/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([bcdgjkpst])h+/g, '$1')
    .replace(/([a-z])\1+/g, '$1');
}
