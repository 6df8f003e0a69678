import { useDeferredValue } from 'react';
import type { ImageFile } from '../../domain/buttonDraft';
import { SuggestionRow } from './SuggestionRow';

interface SymbolSuggestionsProps {
  text: string;
  onSelect(image: ImageFile): void;
}

/** Suggests symbols for `text`. The catalogue is not loaded while `text` is empty. */
export function SymbolSuggestions({ text, onSelect }: SymbolSuggestionsProps) {
  const query = useDeferredValue(text.trim());
  return query === '' ? null : (
    <SuggestionRow query={query} onSelect={onSelect} />
  );
}
