import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  type ConfirmOptions,
} from '../components/dialogs/ConfirmDialog';
import {
  MenuDialog,
  type MenuItem,
  type MenuOptions,
} from '../components/dialogs/MenuDialog';
import { useServices } from './useServices';
import { useToast } from './useToast';

/**
 * Shows a dialog once those before it have closed. Resolves after it has left
 * the screen, with the value passed to `close`, or undefined when dismissed.
 */
export type OpenDialog = <Result>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const DialogContext = createContext<OpenDialog | null>(null);

export const IsDialogOpenContext = createContext(false);

type MessageOptions = Pick<
  ConfirmOptions,
  'icon' | 'tone' | 'title' | 'message' | 'timeoutMs'
>;

export function useIsDialogOpen(): boolean {
  return useContext(IsDialogOpenContext);
}

function useOpenDialog(): OpenDialog {
  const open = useContext(DialogContext);
  if (!open) {
    throw new Error('useDialogs requires a DialogProvider');
  }
  return open;
}

export function useDialogs() {
  const open = useOpenDialog();
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();

  /** Resolves with whether the confirming action was chosen. */
  async function confirm(options: ConfirmOptions): Promise<boolean> {
    const isConfirmed = await open<boolean>(close => (
      <ConfirmDialog {...options} onClose={close} />
    ));
    return isConfirmed === true;
  }

  async function inform(options: MessageOptions): Promise<void> {
    await confirm({
      ...options,
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  /** Explains a denied permission. */
  async function offerSystemSettings(options: MessageOptions): Promise<void> {
    const isAccepted = await confirm({
      ...options,
      tone: 'warning',
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) {
      await system
        .openSettings()
        .catch(() => showToast('error', t('common.openSettingsFailed')));
    }
  }

  /** Runs the chosen item after the menu has closed. */
  async function showMenu(options: MenuOptions): Promise<void> {
    const item = await open<MenuItem>(close => (
      <MenuDialog {...options} onClose={close} />
    ));
    await item?.onSelect();
  }

  return { open, confirm, inform, offerSystemSettings, showMenu };
}
