import type { TaskOptions } from './types';

const MIN_PROGRESS_STEP = 0.01;
const MAX_BLOCKING_MS = 50;

/**
 * Returns the function that a task awaits between steps. It reports progress,
 * lets the interface paint and handle touches, and rejects after an abort.
 */
export function createProgressReporter({
  signal,
  onProgress,
}: TaskOptions): (fraction: number) => Promise<void> {
  let reportedFraction = 0;
  let yieldTimeMs = Date.now();
  return async fraction => {
    const step = fraction - reportedFraction;
    if (step >= MIN_PROGRESS_STEP || (fraction === 1 && step > 0)) {
      reportedFraction = fraction;
      onProgress(fraction);
    }
    if (Date.now() - yieldTimeMs >= MAX_BLOCKING_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      yieldTimeMs = Date.now();
    }
    if (signal.aborted) {
      throw new Error('The task was cancelled through its abort signal');
    }
  };
}
