import { useIsFocused } from '@react-navigation/native';
import { useIsDialogOpen } from '../hooks/useDialogs';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import type { StackScreenProps } from './routes';

export function PlayerRoute({ navigation, route }: StackScreenProps<'Player'>) {
  const isFocused = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  return (
    <PlayerScreen
      boardId={route.params.boardId}
      isActive={isFocused && !isDialogOpen}
      onExit={navigation.popToTop}
    />
  );
}
