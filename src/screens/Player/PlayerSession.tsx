import { useMemo } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { LiveBoard } from '../../components/player/LiveBoard';
import { getStepCaptions } from '../../domain/board';
import { computePlayerLayout } from '../../domain/player/playerLayout';
import { useLinkedBoard } from '../../hooks/player/useLinkedBoard';
import { useLiveBoard } from '../../hooks/player/useLiveBoard';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { ExitControl } from './ExitControl';

interface PlayerSessionProps {
  startBoardId: string;
  isActive: boolean;
  onExit(): void;
}

/** The start board and the boards that its links open. */
export function PlayerSession({
  startBoardId,
  isActive,
  onExit,
}: PlayerSessionProps) {
  const settings = useAppSelector(selectSettings);
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { board, contents, openBoard } = useLinkedBoard(startBoardId);
  const captions = getStepCaptions(board);
  const hasCaptions = captions.length > 0;
  const { stacksTwoButtons, hasWideGap } = settings;
  const layout = useMemo(
    () =>
      computePlayerLayout({
        screen,
        insets,
        layout: board.layout,
        hasCaptions,
        stacksTwoButtons,
        hasWideGap,
      }),
    [screen, insets, board.layout, hasCaptions, stacksTwoButtons, hasWideGap],
  );
  const controller = useLiveBoard({
    boardId: board.id,
    startBoardId,
    contents,
    size: screen,
    layout,
    settings,
    isActive,
    onOpenBoard: openBoard,
    onExit,
  });

  return (
    <LiveBoard
      controller={controller}
      boardName={board.name}
      captions={captions}
    >
      <ExitControl
        rect={layout.exit}
        status={controller.view.exitStatus}
        send={controller.send}
      />
    </LiveBoard>
  );
}
