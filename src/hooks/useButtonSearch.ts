import { useMemo, useState } from 'react';
import { searchButtons } from '../domain/button';
import { useAppSelector } from '../store/hooks';
import { selectButtonIndex } from '../store/selectors';

export type ButtonSearch = ReturnType<typeof useButtonSearch>;

export function useButtonSearch() {
  const index = useAppSelector(selectButtonIndex);
  const [query, setQuery] = useState('');
  const results = useMemo(() => searchButtons(index, query), [index, query]);
  return { query, setQuery, results, totalCount: index.length };
}
