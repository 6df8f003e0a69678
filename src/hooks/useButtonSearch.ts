import { useDeferredValue, useMemo, useState } from 'react';
import { searchButtons } from '../domain/button';
import { useAppSelector } from '../store/hooks';
import { selectButtonIndex } from '../store/selectors';

export type ButtonSearch = ReturnType<typeof useButtonSearch>;

export function useButtonSearch() {
  const index = useAppSelector(selectButtonIndex);
  const [query, setQuery] = useState('');
  // The keystroke is drawn first. The grid follows in a render that the next keystroke can interrupt.
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () => searchButtons(index, deferredQuery),
    [index, deferredQuery],
  );
  return { query, setQuery, results, totalCount: index.length };
}
