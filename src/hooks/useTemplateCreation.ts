import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../domain/symbols/templates';
import { createTemplateBoard } from '../store/plannedBoardThunks';
import { useSave } from './useSave';

/** Creates a template's board in the interface language, then calls `onCreated`. */
export function useTemplateCreation(onCreated: (boardId: string) => void) {
  const { t } = useTranslation();
  const save = useSave();
  const [isBusy, setIsBusy] = useState(false);

  async function createBoard(template: Template): Promise<void> {
    setIsBusy(true);
    const boardId = await save(dispatch =>
      dispatch(
        createTemplateBoard(
          template,
          t(`symbols.templates.names.${template.key}`),
          t('symbols.templates.buttons', { returnObjects: true }),
        ),
      ),
    );
    setIsBusy(false);
    if (boardId !== undefined) {
      onCreated(boardId);
    }
  }

  return { createBoard, isBusy };
}
