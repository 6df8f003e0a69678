import fc from 'fast-check';
import { resizeSlots } from '../../src/domain/board';
import { listMediaFileNames } from '../../src/domain/button';
import { createButtonDraft } from '../../src/domain/buttonDraft';
import { normalizeSetup } from '../../src/domain/setup';
import type { Services } from '../../src/services/services';
import { duplicateBoard, saveBoard } from '../../src/store/boardThunks';
import { saveButton } from '../../src/store/buttonThunks';
import { removeUnusedFiles } from '../../src/store/mediaThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import {
  boardDeleted,
  boardPositioned,
  buttonDeleted,
} from '../../src/store/setupSlice';
import { undoImport } from '../../src/store/transfer/importThunks';
import { launchStore } from '../../test-utils/launchStore';
import { createJpegBytes } from '../../test-utils/mediaBytes';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { TransferDevice } from '../../test-utils/transfer';

const STEP_COUNT = 3000;
const EXPECTED_ERROR = /Injected write failure|not allowed while locked/;

type Operation = (device: TransferDevice, choice: number) => unknown;

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % (items.length + 1)];
}

async function draftPhoto({ fileSystem, mediaLibrary }: Services) {
  const path = mediaLibrary.createCachePath('photo.jpg');
  await fileSystem.writeBytes(path, createJpegBytes());
  return { path, width: 64, height: 48 };
}

async function importSample(device: TransferDevice, choice: number) {
  const format = choice % 2 ? 'bundle' : 'obz';
  const bytes = await new TransferDevice(SAMPLE_DATA).exportBytes(format);
  return device.importBytes(bytes, choice % 3 ? 'replace' : 'merge');
}

const OPERATIONS: Record<string, Operation> = {
  async saveButton({ store, setup }, choice) {
    const draft = {
      ...createButtonDraft(`Button ${choice}`, '#FFFFFF'),
      image: await store.dispatch((_, __, services) => draftPhoto(services)),
      nextBoardId: pickItem(setup.boards, choice)?.id ?? null,
    };
    await store.dispatch(
      saveButton(draft, pickItem(setup.buttons, choice)?.id),
    );
  },
  saveBoard({ store, setup }, choice) {
    const layout = choice % 2 ? 2 : 4;
    const slotButtonIds = resizeSlots([], layout).map(
      (_, index) => pickItem(setup.buttons, choice + index)?.id ?? null,
    );
    store.dispatch(
      saveBoard(
        { name: `Board ${choice}`, layout, mode: 'free', slotButtonIds },
        pickItem(setup.boards, choice)?.id,
      ),
    );
  },
  duplicateBoard({ store, setup }, choice) {
    const board = pickItem(setup.boards, choice);
    return board && store.dispatch(duplicateBoard(board, 'Copy'));
  },
  moveBoard({ store, setup }, choice) {
    const board = pickItem(setup.boards, choice);
    return board && store.dispatch(boardPositioned({ board, index: 0 }));
  },
  deleteButton: ({ store, setup }, choice) =>
    store.dispatch(buttonDeleted(pickItem(setup.buttons, choice)?.id ?? '')),
  deleteBoard: ({ store, setup }, choice) =>
    store.dispatch(boardDeleted(pickItem(setup.boards, choice)?.id ?? '')),
  changeLock({ store, setup }, choice) {
    const startBoardId = pickItem(setup.boards, choice)?.id ?? null;
    store.dispatch(settingsChanged({ locked: choice % 6 === 0, startBoardId }));
  },
  importSample,
  async importAndUndo(device, choice) {
    const { result } = await importSample(device, choice);
    device.store.dispatch(undoImport(result));
  },
  async restart(device) {
    device.restart();
    await device.store.dispatch(removeUnusedFiles(device.store.getState()));
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  choice: fc.nat(999),
  fault: fc.constantFrom(null, null, 'failOnce' as const, 'failFrom' as const),
  faultIndex: fc.nat(12),
});

function expectConsistentDevice(device: TransferDevice) {
  const state = device.store.getState();
  const { setup, settings } = state;
  expect(launchStore(device.services).getState()).toEqual(state);
  expect(normalizeSetup(setup)).toEqual(setup);
  expect([null, ...setup.boards.map(board => board.id)]).toContain(
    settings.startBoardId,
  );
  const lostFileNames = [...listMediaFileNames(setup.buttons)].filter(
    name => !device.services.fileSystem.files.has(device.getMediaPath(name)),
  );
  expect(lostFileNames).toEqual([]);
}

test('leaves no dangling reference or lost media after any step of a random walk', async () => {
  const device = new TransferDevice(SAMPLE_DATA);
  const { writeFaults } = device.services;
  const steps = fc.sample(stepArbitrary, {
    numRuns: STEP_COUNT,
    unbiased: true,
  });

  for (const { name, choice, fault, faultIndex } of steps) {
    if (fault) {
      writeFaults[fault](faultIndex);
    }
    try {
      await OPERATIONS[name](device, choice);
    } catch (error) {
      if (!EXPECTED_ERROR.test(String(error))) {
        throw error;
      }
    }
    writeFaults.clear();

    expectConsistentDevice(device);
  }
});
