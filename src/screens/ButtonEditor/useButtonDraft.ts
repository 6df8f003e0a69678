import { useState } from 'react';
import { getSpeechText, MAX_TEXT_LENGTH } from '../../domain/button';
import { type ButtonDraft, createButtonDraft } from '../../domain/buttonDraft';
import { SWATCHES } from '../../domain/color';
import { normalizeForSearch, truncateText } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import type { StackParams } from '../../navigation/routes';
import { resolveButton } from '../../services/buttonMedia';
import { useAppStore } from '../../store/hooks';
import { selectButton } from '../../store/selectors';

export function useButtonDraft({
  buttonId,
  initialText = '',
  target,
}: StackParams['ButtonEditor']) {
  const store = useAppStore();
  const { mediaLibrary } = useServices();
  const [initialDraft] = useState(() => {
    const button = selectButton(store.getState(), buttonId);
    return button
      ? resolveButton(mediaLibrary, button)
      : createButtonDraft(
          truncateText(initialText.trim(), MAX_TEXT_LENGTH),
          target?.suggestedColor ?? SWATCHES.yellow,
        );
  });
  const [draft, setDraft] = useState(initialDraft);
  const [initialWords, currentWords] = [initialDraft, draft].map(version =>
    normalizeForSearch(getSpeechText(version)),
  );

  return {
    draft,
    changeDraft: (changes: Partial<ButtonDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    hasStaleRecording:
      draft.recording !== null &&
      draft.recording === initialDraft.recording &&
      currentWords !== initialWords,
  };
}
