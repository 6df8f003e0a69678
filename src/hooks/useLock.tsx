import { useTranslation } from 'react-i18next';
import { NewPasscodeDialog } from '../components/passcode/NewPasscodeDialog';
import {
  UnlockDialog,
  type UnlockOutcome,
} from '../components/passcode/UnlockDialog';
import { hasFilledSlot } from '../domain/board';
import { IDLE_TIMEOUT_MS, NO_LOCKOUT } from '../domain/lockout';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { checkPasscodeAbsence, savePasscode } from '../store/lockThunks';
import { selectBoard, selectLockedBoard } from '../store/selectors';
import { settingsChanged, unlockAttempted } from '../store/settingsSlice';
import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** The dialog sequences that set the passcode, lock and unlock. */
export function useLock() {
  const { t } = useTranslation();
  const { keychain } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const save = useSave();
  const showToast = useToast();

  async function askForNewPasscode(): Promise<boolean> {
    const passcode = await dialogs.open<string>(close => (
      <NewPasscodeDialog onClose={close} />
    ));
    if (passcode === undefined) {
      return false;
    }
    try {
      await dispatch(savePasscode(passcode));
      return true;
    } catch {
      showToast('error', t('lock.saveFailed'));
      return false;
    }
  }

  async function replacePasscode(): Promise<void> {
    if (await askForNewPasscode()) {
      showToast('success', t('lock.saved'));
    }
  }

  async function confirmDeviceOwner(): Promise<boolean> {
    const outcome = await keychain
      .authenticateOwner(t('lock.ownerPrompt'))
      .catch(() => showToast('error', t('lock.ownerCheckFailed')));
    if (outcome === 'noScreenLock') {
      await dialogs.inform({
        icon: 'cellphone-lock',
        title: t('lock.noScreenLock.title'),
        message: t('lock.noScreenLock.message'),
        timeoutMs: store.getState().settings.locked
          ? IDLE_TIMEOUT_MS
          : undefined,
      });
    }
    return outcome === 'authenticated';
  }

  /** `reset` means that the carer may proceed but there is no usable passcode. */
  async function authorizeCarer(): Promise<'verified' | 'reset' | 'refused'> {
    if (await dispatch(checkPasscodeAbsence())) {
      return 'reset';
    }
    const outcome = await dialogs.open<UnlockOutcome>(close => (
      <UnlockDialog onClose={close} />
    ));
    if (outcome === 'forgotten') {
      return (await confirmDeviceOwner()) ? 'reset' : 'refused';
    }
    return outcome ?? 'refused';
  }

  async function requestUnlock(): Promise<void> {
    const authorization = await authorizeCarer();
    if (authorization === 'refused') {
      return;
    }
    const hasPasscode = authorization === 'verified';
    dispatch(unlockAttempted({ ...NO_LOCKOUT, locked: false, hasPasscode }));
    if (!hasPasscode) {
      await replacePasscode();
    }
  }

  async function changePasscode(): Promise<void> {
    if ((await authorizeCarer()) !== 'refused') {
      await replacePasscode();
    }
  }

  /** Locks on `boardId`, which becomes the start board, or else on the current start board. */
  async function requestLock(boardId?: string): Promise<void> {
    const state = store.getState();
    const board = selectBoard(state, boardId) ?? selectLockedBoard(state);
    if (!board || !hasFilledSlot(board)) {
      await dialogs.inform({
        icon: 'lock-outline',
        title: t('lock.needsBoard.title'),
        message: t('lock.needsBoard.message'),
      });
      return;
    }
    const needsPasscode = await dispatch(checkPasscodeAbsence());
    if (needsPasscode && !(await askForNewPasscode())) {
      return;
    }
    const startBoardId = boardId ?? state.settings.startBoardId;
    await save(() => dispatch(settingsChanged({ locked: true, startBoardId })));
  }

  return { requestLock, requestUnlock, changePasscode };
}
