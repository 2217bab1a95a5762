import { toRailQuery } from '@/domain/trains';
import { useDebouncedValue } from '@/shared/ui';

const DEBOUNCE_MS = 300;

/** Returns the query for `text` after a pause in typing, which saves the provider's quota. Clearing is immediate. */
export function useSearchQuery(text: string): string {
  return useDebouncedValue(toRailQuery(text), text === '' ? 0 : DEBOUNCE_MS);
}
