import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';
import type { OpenDialog } from '../../hooks/useDialogs';

interface QueuedDialog {
  id: number;
  content: ReactNode;
  dismiss(): void;
  /** Set by the first `close`; resolves the promise of the `open` call. */
  deliverResult?(): void;
}

/**
 * A result is delivered only after the dismissal, because iOS cannot present a
 * picker, a share sheet or another modal before then.
 */
export function useDialogQueue(onDismiss: () => void) {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const [shownId, setShownId] = useState<number>();
  const lastId = useRef(0);
  const dialog = queue.at(0);
  const isShown = dialog !== undefined && dialog.id === shownId;
  // A modal that is hidden before it has been shown never reports its dismissal.
  const isClosing = isShown && dialog.deliverResult !== undefined;

  const open = useCallback<OpenDialog>(
    <Result>(render: (close: (result?: Result) => void) => ReactNode) =>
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

  function finishDialog() {
    if (isClosing) {
      setQueue(dialogs => dialogs.filter(({ id }) => id !== dialog.id));
      onDismiss();
      dialog.deliverResult?.();
    }
  }

  useEffect(() => {
    // Android removes a hidden modal at once and does not call `onDismiss`.
    if (Platform.OS === 'android') {
      finishDialog();
    }
  });

  const modalProps = {
    visible: dialog !== undefined && !isClosing,
    onShow: () => setShownId(dialog?.id),
    onRequestClose: () => dialog?.dismiss(),
    onDismiss: finishDialog,
  };
  return { dialog, isShown, open, modalProps };
}
