import { useEffect, useState } from 'react';

import { toRailQuery } from '@/domain/trains';

const DEBOUNCE_MS = 300;

type SearchText = { text: string; setText: (text: string) => void; debouncedQuery: string };

/** Holds the text of a search field. `debouncedQuery` follows it after a pause, which saves the provider's quota. */
export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [debouncedQuery, setDebouncedQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(toRailQuery(text)), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, debouncedQuery };
}
