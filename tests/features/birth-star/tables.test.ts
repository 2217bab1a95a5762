import { LANGUAGES } from '@/domain/language';

const SCRIPTS = {
  en: 'Latin',
  hi: 'Devanagari',
  ta: 'Tamil',
  te: 'Telugu',
  ml: 'Malayalam',
  kn: 'Kannada',
  mr: 'Devanagari',
  bn: 'Bengali',
};

describe.each(LANGUAGES)('the %s tables', (language) => {
  const { deities, symbols, syllables } = jest.requireActual(
    `../../../src/shared/i18n/locales/${language}/birth-star.json`,
  );

  test('give each of the 27 stars its own deity and symbol', () => {
    expect([new Set(deities).size, new Set(symbols).size]).toEqual([27, 27]);
  });

  test("give each star four syllables in the language's script", () => {
    const syllable = `\\p{Script=${SCRIPTS[language]}}+`;
    const rowPattern = new RegExp(`^${syllable}( ${syllable}){3}$`, 'u');
    expect(syllables).toEqual(Array(27).fill(expect.stringMatching(rowPattern)));
  });
});
