import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Modal, Platform } from 'react-native';
import {
  DialogContext,
  IsDialogOpenContext,
  type OpenDialog,
} from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { type ControlRef, PressObserverContext } from '../Touchable';
import { DialogBackdrop } from './DialogBackdrop';

interface QueuedDialog {
  id: number;
  content: ReactNode;
  dismiss(): void;
  /** Set once the dialog has closed; resolves the promise of its `open` call. */
  deliverResult?(): void;
}

/**
 * Shows dialogs one at a time in a single `Modal`. A result is delivered only
 * after the dismissal, because iOS cannot present a picker, a share sheet or
 * another modal before then.
 */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const lastId = useRef(0);
  const { screenReader } = useServices();
  const lastPressedControl = useRef<ControlRef | null>(null);
  const rememberControl = useCallback((control: ControlRef) => {
    lastPressedControl.current = control;
  }, []);
  const dialog = queue.at(0);
  const deliverResult = dialog?.deliverResult;

  const open = useCallback<OpenDialog>(
    <Result,>(render: (close: (result?: Result) => void) => ReactNode) =>
      new Promise<Result | undefined>(resolve => {
        const id = ++lastId.current;
        const close = (result?: Result) =>
          setQueue(dialogs =>
            dialogs.map(queued =>
              queued.id === id
                ? { deliverResult: () => resolve(result), ...queued }
                : queued,
            ),
          );
        const content = render(close);
        const dismiss = () => close();
        setQueue(dialogs => [...dialogs, { id, content, dismiss }]);
      }),
    [],
  );

  const finishDialog = useCallback(() => {
    if (deliverResult) {
      setQueue(dialogs =>
        dialogs.filter(queued => queued.deliverResult !== deliverResult),
      );
      const opener = lastPressedControl.current?.current;
      if (opener) {
        screenReader.moveFocus(opener);
      }
      deliverResult();
    }
  }, [deliverResult, screenReader]);

  useEffect(() => {
    // Android removes the dialog at once and does not call `onDismiss`.
    if (Platform.OS === 'android') {
      finishDialog();
    }
  }, [finishDialog]);

  return (
    <DialogContext value={open}>
      <IsDialogOpenContext value={dialog !== undefined}>
        <PressObserverContext value={rememberControl}>
          {children}
        </PressObserverContext>
      </IsDialogOpenContext>
      <Modal
        visible={dialog !== undefined && deliverResult === undefined}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        onRequestClose={() => dialog?.dismiss()}
        onDismiss={finishDialog}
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
