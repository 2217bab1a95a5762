import QuickLRU from 'quick-lru';

const MAX_CACHE_SIZE = 500;

/** Returns `compute` with a bounded cache of its results, keyed by `getKey`. */
export function memoize<Parameters extends unknown[], Result>(
  compute: (...parameters: Parameters) => Result,
  getKey: (...parameters: NoInfer<Parameters>) => string | number,
): (...parameters: Parameters) => Result {
  const cache = new QuickLRU<string | number, Result>({ maxSize: MAX_CACHE_SIZE });
  return (...parameters) => {
    const key = getKey(...parameters);
    const result = cache.get(key) ?? compute(...parameters);
    cache.set(key, result);
    return result;
  };
}
