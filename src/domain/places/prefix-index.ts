import { getItem } from '@/domain/arrays';

/** Parallel arrays, sorted by key in UTF-16 code unit order. A key can repeat. */
export type PrefixIndex = { keys: string[]; cityIndices: number[] };

/** Returns the position of the first of `keys` that is not less than `key`. */
function findLowerBound(keys: readonly string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getItem(keys, middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the indices of the cities with a key that equals `prefix`, and of those with a key that extends it. */
export function findByPrefix(
  { keys, cityIndices }: PrefixIndex,
  prefix: string,
): { exact: number[]; partial: number[] } {
  const exactStart = findLowerBound(keys, prefix);
  const partialStart = findLowerBound(keys, `${prefix}\u0000`);
  const partialEnd = findLowerBound(keys, `${prefix}\uffff`);
  return { exact: cityIndices.slice(exactStart, partialStart), partial: cityIndices.slice(partialStart, partialEnd) };
}
