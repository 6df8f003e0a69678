import fc from 'fast-check';
import { normalizeSetup } from '../../src/domain/setup';
import { settingsChanged } from '../../src/store/settingsSlice';
import {
  commitImport,
  discardImport,
  undoImport,
} from '../../src/store/transfer/importThunks';
import { createBoard, createButton } from '../../test-utils/factories';
import { createPngBytes } from '../../test-utils/mediaBytes';
import { deviceDataArbitrary, SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { TransferDevice } from '../../test-utils/transfer';

const park = createButton({ text: 'Park', imageUri: 'park.png' });
const EXISTING_DATA = {
  media: { 'park.png': createPngBytes({ seed: 7 }) },
  buttons: [park],
  boards: [createBoard([park], { name: 'Outside' })],
  settings: {
    startBoardId: 'board-Outside',
    rate: 1.5,
    language: 'fr' as const,
    hasPasscode: true,
  },
};

let device: TransferDevice;
let bundle: Uint8Array;

beforeEach(async () => {
  device = new TransferDevice(EXISTING_DATA);
  bundle = await new TransferDevice(SAMPLE_DATA).exportBytes('bundle');
});

/** Returns each board as the content of its buttons, with links as board positions from `firstIndex`. */
function describeBoards(source: TransferDevice, firstIndex: number) {
  const { buttons, boards: allBoards } = source.describeSetup();
  const boards = allBoards.slice(firstIndex);
  return boards.map(board =>
    board.slotButtonIds.map(id => {
      const button = buttons.find(candidate => candidate.id === id);
      const linkIndex = boards.findIndex(
        target => target.id === button?.nextBoardId,
      );
      return [board.name, button?.text, button?.imageUri, linkIndex];
    }),
  );
}

test('preparing changes no stored value', async () => {
  const { values } = device.takeSnapshot();

  await device.prepareBytes(bundle);

  expect(device.takeSnapshot().values).toEqual(values);
});

test('discarding removes the prepared media', async () => {
  const snapshot = device.takeSnapshot();
  const prepared = await device.prepareBytes(bundle);

  await device.store.dispatch(discardImport(prepared));

  expect(device.takeSnapshot()).toEqual(snapshot);
});

test('discarding after a commit keeps the imported media', async () => {
  const prepared = await device.importBytes(bundle);

  await device.store.dispatch(discardImport(prepared));

  expect(device.describeSetup()).toEqual(
    new TransferDevice(SAMPLE_DATA).describeSetup(),
  );
});

test('committing is refused once the app is locked', async () => {
  const prepared = await device.prepareBytes(bundle);
  device.store.dispatch(settingsChanged({ locked: true }));

  expect(() =>
    device.store.dispatch(
      commitImport(prepared, { mode: 'replace', groupIds: [] }),
    ),
  ).toThrow('not allowed while locked');
});

test.each(['merge', 'replace'] as const)(
  'undoing a %s restores the setup and settings',
  async mode => {
    const expectedSetup = device.describeSetup();
    const expectedSettings = device.store.getState().settings;
    const { result } = await device.importBytes(bundle, mode);

    device.store.dispatch(undoImport(result));

    device.restart();
    expect(device.describeSetup()).toEqual(expectedSetup);
    expect(device.store.getState().settings).toEqual(expectedSettings);
  },
);

describe('Replace all', () => {
  test('restores the portable settings and keeps the language and the lock', async () => {
    await device.importBytes(bundle);

    expect(device.store.getState().settings).toMatchObject({
      ...SAMPLE_DATA.settings,
      language: 'fr',
      hasPasscode: true,
    });
  });

  test('with a shared board keeps the settings, less the start board that it removes', async () => {
    await device.importBytes(
      await new TransferDevice(SAMPLE_DATA).exportBytes(
        'bundle',
        'board-Music',
      ),
    );

    expect(device.store.getState().settings).toMatchObject({
      rate: 1.5,
      startBoardId: null,
    });
  });
});

describe('Merge', () => {
  test('leaves the settings alone', async () => {
    await device.importBytes(bundle, 'merge');

    expect(device.store.getState().settings).toMatchObject(
      EXISTING_DATA.settings,
    );
  });

  test('counts what it added', async () => {
    const { result } = await device.importBytes(bundle, 'merge');

    expect(result).toMatchObject({ boardCount: 3, buttonCount: 5 });
  });

  async function assertForAnyMerge(
    checkMerge: (
      merged: TransferDevice,
      existing: TransferDevice,
      source: TransferDevice,
    ) => void,
  ) {
    await fc.assert(
      fc.asyncProperty(
        deviceDataArbitrary,
        deviceDataArbitrary,
        async (existingData, addedData) => {
          const source = new TransferDevice(addedData);
          const merged = new TransferDevice(existingData);
          await merged.importBytes(await source.exportBytes('bundle'), 'merge');
          merged.restart();
          checkMerge(merged, new TransferDevice(existingData), source);
        },
      ),
      { numRuns: 50 },
    );
  }

  test('never changes an existing item', async () => {
    await assertForAnyMerge(({ setup }, { setup: { buttons, boards } }) => {
      expect(setup.buttons.slice(0, buttons.length)).toEqual(buttons);
      expect(setup.boards.slice(0, boards.length)).toEqual(boards);
    });
  });

  test('adds every item, with slots and links that lead to the added items', async () => {
    await assertForAnyMerge((merged, { setup: existing }, source) => {
      expect(normalizeSetup(merged.setup)).toEqual(merged.setup);
      expect(merged.setup.buttons).toHaveLength(
        existing.buttons.length + source.setup.buttons.length,
      );
      expect(describeBoards(merged, existing.boards.length)).toEqual(
        describeBoards(source, 0),
      );
    });
  });
});

describe('taking only some boards', () => {
  beforeEach(async () => {
    const prepared = await device.prepareBytes(bundle);
    device.store.dispatch(
      commitImport(prepared, { mode: 'replace', groupIds: ['board-Drinks'] }),
    );
  });

  test('takes their buttons and those on no board', () => {
    expect(device.setup.boards.map(board => board.name)).toEqual(['Drinks']);
    expect(device.setup.buttons.map(button => button.id)).toEqual([
      'juice',
      'button-More',
      'button-Unplaced',
    ]);
  });

  test('clears links to the other boards', () => {
    expect(device.setup.buttons[1].nextBoardId).toBeNull();
  });
});
