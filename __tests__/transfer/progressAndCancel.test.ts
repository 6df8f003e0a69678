import { writeExportFile } from '../../src/store/transfer/exportThunks';
import { createProgressReporter } from '../../src/store/transfer/progress';
import type { TaskOptions } from '../../src/store/transfer/types';
import { createButton } from '../../test-utils/factories';
import { createJpegBytes } from '../../test-utils/mediaBytes';
import { createTask, TransferDevice } from '../../test-utils/transfer';

const fileNames = Array.from({ length: 8 }, (_, index) => `${index}.jpg`);
const photo = createJpegBytes({ byteCount: 150_000 });
const PHOTO_DATA = {
  media: Object.fromEntries(fileNames.map(fileName => [fileName, photo])),
  buttons: fileNames.map(imageUri =>
    createButton({ text: imageUri, imageUri }),
  ),
};

describe.each([
  ['export', 'bundle'],
  ['export', 'obz'],
  ['import', 'bundle'],
  ['import', 'obz'],
] as const)('%s of a %s', (direction, format) => {
  async function createOperation() {
    const device = new TransferDevice(PHOTO_DATA);
    const bytes = await device.exportBytes(format);
    const runTask = (task: TaskOptions) =>
      direction === 'import'
        ? device.prepareBytes(bytes, task)
        : device.store.dispatch(
            writeExportFile({ format, boardId: null, name: 'Photos' }, task),
          );
    return { device, runTask };
  }

  test('reports progress that rises in steps to 1', async () => {
    const { runTask } = await createOperation();
    const fractions: number[] = [];

    await runTask({
      ...createTask(),
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test.each([0.5, 1])(
    'removes what it wrote when cancelled at %d',
    async cancelFraction => {
      const { device, runTask } = await createOperation();
      const snapshot = device.takeSnapshot();
      const controller = new AbortController();

      const result = runTask({
        signal: controller.signal,
        onProgress: fraction =>
          fraction >= cancelFraction && controller.abort(),
      });

      await expect(result).rejects.toThrow('cancelled');
      expect(device.takeSnapshot()).toEqual(snapshot);
    },
  );
});

test('a task that has run for 50 ms lets a pending Cancel through', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const reportProgress = createProgressReporter({
    ...createTask(),
    signal: controller.signal,
  });
  jest.advanceTimersByTime(50);
  setTimeout(() => controller.abort(), 0);

  const result = reportProgress(0.5);
  jest.runAllTimers();
  jest.useRealTimers();

  await expect(result).rejects.toThrow('cancelled');
});
