import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDialogOpen } from '../hooks/useDialogs';
import { useLock } from '../hooks/useLock';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { useAppSelector } from '../store/hooks';
import { selectLockedBoard } from '../store/selectors';

export function LockedPlayerRoute() {
  const boardId = useAppSelector(state => selectLockedBoard(state)?.id);
  const isDialogOpen = useIsDialogOpen();
  const { requestUnlock } = useLock();
  const { documents } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();

  useEffect(
    () =>
      documents.subscribeToOpenedFiles(() =>
        showToast('error', t('lock.importRefused')),
      ),
    [documents, showToast, t],
  );

  return (
    <PlayerScreen
      boardId={boardId}
      isActive={!isDialogOpen}
      onExit={requestUnlock}
    />
  );
}
