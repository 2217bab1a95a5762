import QuickLRU from 'quick-lru';

const DEFAULT_MAX_SIZE = 500;

/** Returns `compute` with a cache of its `maxSize` most recently used results, keyed by `getKey`. */
export function memoize<Parameters extends unknown[], Result>(
  compute: (...parameters: Parameters) => Result,
  getKey: (...parameters: NoInfer<Parameters>) => string | number,
  maxSize = DEFAULT_MAX_SIZE,
): (...parameters: Parameters) => Result {
  const cache = new QuickLRU<string | number, Result>({ maxSize });
  return (...parameters) => {
    const key = getKey(...parameters);
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(...parameters);
    cache.set(key, result);
    return result;
  };
}
