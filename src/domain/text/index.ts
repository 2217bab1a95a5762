/** Digits of the Indic scripts from Devanagari to Malayalam. In each block, zero is at an offset that ends in 6. */
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Arabic-Indic, Persian and full-width digits. In each block, zero is at an offset that ends in 0. */
const OTHER_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

const LATIN_DIACRITIC = /[\u0300-\u036f]/g;
const ZERO_WIDTH_CHARACTER = /[\u200b-\u200f]/g;

/** Replaces the digits of other scripts in `text` with Western digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(OTHER_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns the comparison form of `text`: lower case, Western digits, single spaces and no Latin diacritics. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFD')
    .replace(LATIN_DIACRITIC, '')
    .replace(ZERO_WIDTH_CHARACTER, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
