/** `prefix + difference + suffix` is the whole text. */
type TextDifference = { prefix: string; difference: string; suffix: string };

function countEqualLeadingItems(first: readonly string[], second: readonly string[]): number {
  const firstUnequalIndex = first.findIndex((item, index) => item !== second[index]);
  return firstUnequalIndex === -1 ? first.length : firstUnequalIndex;
}

/** Isolates the span of `text` that differs from `otherText`. It holds whole words, so no conjunct letter is split. */
export function findTextDifference(text: string, otherText: string): TextDifference {
  const tokens = text.split(/(\s+)/);
  const otherTokens = otherText.split(/(\s+)/);
  const startIndex = countEqualLeadingItems(tokens, otherTokens);
  const endIndex =
    tokens.length - countEqualLeadingItems(tokens.slice(startIndex).reverse(), otherTokens.slice(startIndex).reverse());
  return {
    prefix: tokens.slice(0, startIndex).join(''),
    difference: tokens.slice(startIndex, endIndex).join(''),
    suffix: tokens.slice(endIndex).join(''),
  };
}
