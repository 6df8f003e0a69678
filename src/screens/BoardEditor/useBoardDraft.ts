import { useEffect, useState } from 'react';
import {
  type BoardDraft,
  deriveBoardName,
  replaceSlot,
} from '../../domain/board';
import { useSlotContents } from '../../hooks/useSlotContents';
import type { StackParams } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectBoard } from '../../store/selectors';

/** A null name follows the buttons. */
type DraftFields = Omit<BoardDraft, 'name'> & { name: string | null };

const NEW_BOARD_FIELDS: DraftFields = {
  name: null,
  layout: 2,
  mode: 'free',
  slotButtonIds: [null, null],
};

export function useBoardDraft({
  boardId,
  assignment,
}: StackParams['BoardEditor']) {
  const store = useAppStore();
  const [initialFields] = useState<DraftFields>(
    () => selectBoard(store.getState(), boardId) ?? NEW_BOARD_FIELDS,
  );
  const [fields, setFields] = useState(initialFields);
  const contents = useSlotContents(fields.slotButtonIds);

  useEffect(() => {
    if (assignment) {
      setFields(current => ({
        ...current,
        slotButtonIds: replaceSlot(
          current.slotButtonIds,
          assignment.slotIndex,
          assignment.buttonId,
        ),
      }));
    }
  }, [assignment]);

  const name =
    fields.name ??
    deriveBoardName(
      contents.map(content => content?.text || content?.spokenText || ''),
    );

  return {
    draft: { ...fields, name },
    contents,
    hasChanges: JSON.stringify(fields) !== JSON.stringify(initialFields),
    changeDraft: (changes: Partial<BoardDraft>) =>
      setFields(current => ({ ...current, ...changes })),
  };
}
