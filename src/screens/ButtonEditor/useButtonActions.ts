import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ButtonDraft, isSilent } from '../../domain/buttonDraft';
import { findBoardsUsingButton } from '../../domain/setup';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSave } from '../../hooks/useSave';
import { formatNameList } from '../../localization/formatting';
import { fillSlot } from '../../navigation/fillSlot';
import type { StackParams } from '../../navigation/routes';
import { saveButton } from '../../store/buttonThunks';
import { useAppSelector } from '../../store/hooks';
import { selectBoards } from '../../store/selectors';
import { buttonDeleted } from '../../store/setupSlice';

/** The ways out of the Button editor: saving, deleting and discarding. */
export function useButtonActions(
  { buttonId, target }: StackParams['ButtonEditor'],
  draft: ButtonDraft,
  hasChanges: boolean,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const save = useSave();
  const allowLeaving = useDiscardGuard(hasChanges);
  const [isSaving, setIsSaving] = useState(false);
  const boards = useAppSelector(selectBoards);
  const boardsUsingButton = useMemo(
    () => (buttonId ? findBoardsUsingButton(boards, buttonId) : []),
    [boards, buttonId],
  );

  function confirmSilence() {
    return dialogs.confirm({
      icon: 'volume-off',
      tone: 'warning',
      title: t('buttons.silent.title'),
      message: t('buttons.silent.message'),
      confirmLabel: t('buttons.silent.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  async function saveDraft() {
    if (isSilent(draft) && !(await confirmSilence())) {
      return;
    }
    setIsSaving(true);
    const savedId = await save(dispatch =>
      dispatch(saveButton(draft, buttonId)),
    );
    if (savedId === undefined) {
      setIsSaving(false);
      return;
    }
    allowLeaving();
    if (target) {
      navigation.dispatch(fillSlot(target, savedId));
    } else {
      navigation.goBack();
    }
  }

  async function deleteButton() {
    const isConfirmed = await dialogs.confirm({
      icon: 'trash-can-outline',
      title: t('buttons.deletion.title'),
      message:
        boardsUsingButton.length === 0
          ? t('buttons.deletion.unused')
          : t('buttons.deletion.used', {
              count: boardsUsingButton.length,
              names: formatNameList(t, boardsUsingButton),
            }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && buttonId !== undefined) {
      await save(dispatch => {
        dispatch(buttonDeleted(buttonId));
        allowLeaving();
        navigation.goBack();
      });
    }
  }

  return { boardsUsingButton, isSaving, saveDraft, deleteButton };
}
