import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/dialogs/MenuDialog';
import { type Board, getCopyName, hasFilledSlot } from '../../domain/board';
import { useDialogs } from '../../hooks/useDialogs';
import { useExport } from '../../hooks/useExport';
import { useLock } from '../../hooks/useLock';
import { usePrint } from '../../hooks/usePrint';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { duplicateBoard } from '../../store/boardThunks';
import { useAppSelector } from '../../store/hooks';
import { selectBoards } from '../../store/selectors';
import { boardDeleted, boardPositioned } from '../../store/setupSlice';

export type BoardActions = ReturnType<typeof useBoardActions>;

export function useBoardActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { screenReader } = useServices();
  const boardCount = useAppSelector(state => selectBoards(state).length);
  const dialogs = useDialogs();
  const save = useSave();
  const { requestLock } = useLock();
  const { shareBoard } = useExport();
  const printBoards = usePrint();

  function editBoard(board: Board) {
    navigation.navigate('BoardEditor', { boardId: board.id });
  }

  /** A board without buttons has nothing to play, so it opens in the editor. */
  function openBoard(board: Board) {
    if (hasFilledSlot(board)) {
      navigation.navigate('Player', { boardId: board.id });
    } else {
      editBoard(board);
    }
  }

  function canMoveBoard(board: Board, index: number): boolean {
    return index >= 0 && index < boardCount && index !== board.sortIndex;
  }

  async function moveBoard(board: Board, index: number) {
    if (canMoveBoard(board, index)) {
      await save(dispatch => {
        dispatch(boardPositioned({ board, index }));
        screenReader.announce(
          t('boards.moved', { name: board.name, position: index + 1 }),
        );
      });
    }
  }

  async function deleteBoard(board: Board) {
    const isConfirmed = await dialogs.confirm({
      icon: 'trash-can-outline',
      title: t('boards.deletion.title', { name: board.name }),
      message: t('boards.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await save(dispatch => dispatch(boardDeleted(board.id)));
    }
  }

  function listMoveItems(board: Board): MenuItem[] {
    const moves = [
      { icon: 'arrow-up', labelKey: 'moveUp', index: board.sortIndex - 1 },
      { icon: 'arrow-down', labelKey: 'moveDown', index: board.sortIndex + 1 },
    ] as const;
    return moves
      .filter(({ index }) => canMoveBoard(board, index))
      .map(({ icon, labelKey, index }) => ({
        icon,
        tone: 'neutral',
        label: t(`boards.menu.${labelKey}`),
        onSelect: () => moveBoard(board, index),
      }));
  }

  function showBoardMenu(board: Board) {
    const copyName = getCopyName(board.name, t('boards.copySuffix'));
    return dialogs.showMenu({
      title: board.name,
      items: [
        {
          icon: 'pencil-outline',
          label: t('boards.menu.edit'),
          onSelect: () => editBoard(board),
        },
        {
          icon: 'content-copy',
          label: t('boards.menu.duplicate'),
          onSelect: () =>
            save(dispatch => dispatch(duplicateBoard(board, copyName))),
        },
        {
          icon: 'lock-outline',
          label: t('boards.menu.lock'),
          onSelect: () => requestLock(board.id),
        },
        {
          icon: 'printer-outline',
          label: t('boards.menu.print'),
          onSelect: () => printBoards([board]),
        },
        {
          icon: 'share-variant-outline',
          label: t('boards.menu.share'),
          onSelect: () => shareBoard(board),
        },
        ...listMoveItems(board),
        {
          icon: 'trash-can-outline',
          tone: 'danger',
          label: t('common.delete'),
          onSelect: () => deleteBoard(board),
        },
      ],
    });
  }

  return { openBoard, moveBoard, showBoardMenu };
}
