import { ProgressDialog } from '../components/dialogs/ProgressDialog';
import type { TaskOptions } from '../store/transfer/types';
import { useDialogs } from './useDialogs';

/** Quicker work shows no dialog. */
const DIALOG_DELAY_MS = 250;

type TaskOutcome<Value> =
  | { status: 'done'; value: Value }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' };

/** Returns a function that runs `work` behind a progress dialog with Cancel. It never rejects. */
export function useTask() {
  const dialogs = useDialogs();

  return async function runTask<Value>(
    title: string,
    work: (task: TaskOptions) => Promise<Value>,
  ): Promise<TaskOutcome<Value>> {
    const controller = new AbortController();
    let showProgress = (_fraction: number) => {};
    const outcome = work({
      signal: controller.signal,
      onProgress: fraction => showProgress(fraction),
    }).then<TaskOutcome<Value>, TaskOutcome<Value>>(
      value => ({ status: 'done', value }),
      error => ({ status: 'failed', error }),
    );
    const delay = new Promise<null>(resolve =>
      setTimeout(() => resolve(null), DIALOG_DELAY_MS),
    );

    const finishedOutcome =
      (await Promise.race([outcome, delay])) ??
      (await dialogs.open<TaskOutcome<Value>>(close => {
        void outcome.then(close);
        return (
          <ProgressDialog
            title={title}
            subscribe={listener => {
              showProgress = listener;
            }}
            onCancel={() => close()}
          />
        );
      }));
    if (finishedOutcome) {
      return finishedOutcome;
    }
    controller.abort();
    return { status: 'cancelled' };
  };
}
