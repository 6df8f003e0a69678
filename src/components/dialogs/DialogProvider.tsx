import { type ReactNode, useCallback, useRef } from 'react';
import { Modal } from 'react-native';
import { DialogContext, IsDialogOpenContext } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { type ControlRef, PressObserverContext } from '../Control';
import { DialogBackdrop } from './DialogBackdrop';
import { useDialogQueue } from './useDialogQueue';

/** Shows dialogs one at a time in a single `Modal`, and returns focus to the control that opened them. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const { screenReader } = useServices();
  const lastPressedControl = useRef<ControlRef | null>(null);
  const rememberControl = useCallback((control: ControlRef) => {
    lastPressedControl.current = control;
  }, []);
  const { dialog, isShown, open, modalProps } = useDialogQueue(() => {
    const opener = lastPressedControl.current?.current;
    if (opener) {
      screenReader.moveFocus(opener);
    }
  });

  return (
    <DialogContext value={open}>
      <IsDialogOpenContext value={isShown}>
        <PressObserverContext value={rememberControl}>
          {children}
        </PressObserverContext>
      </IsDialogOpenContext>
      <Modal
        {...modalProps}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
      >
        {dialog && (
          <DialogBackdrop key={dialog.id} onEscape={dialog.dismiss}>
            {dialog.content}
          </DialogBackdrop>
        )}
      </Modal>
    </DialogContext>
  );
}
