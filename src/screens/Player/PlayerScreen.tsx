import { StatusBar } from 'react-native';
import { useKioskMode } from '../../hooks/player/useKioskMode';
import { PlayerSession } from './PlayerSession';

interface PlayerScreenProps {
  /** Without such a board, only the ground and the exit are shown. */
  boardId: string | undefined;
  /** False while a dialog or another screen covers the Player. */
  isActive: boolean;
  onExit(): void;
}

export function PlayerScreen({
  boardId = '',
  isActive,
  onExit,
}: PlayerScreenProps) {
  useKioskMode(isActive);
  return (
    <>
      <StatusBar hidden barStyle="light-content" />
      <PlayerSession
        key={boardId}
        startBoardId={boardId}
        isActive={isActive}
        onExit={onExit}
      />
    </>
  );
}
