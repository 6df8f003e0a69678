import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { ImportError } from '../../src/formats/importError';
import { removeUnusedFiles } from '../../src/store/mediaThunks';
import { createBoard, createButton } from '../../test-utils/factories';
import { createPngBytes, joinBytes } from '../../test-utils/mediaBytes';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import {
  createZip,
  encodeJson,
  TransferDevice,
} from '../../test-utils/transfer';

const oldButton = createButton({ id: 'juice', imageUri: 'old.png' });
const OLD_DATA = {
  media: { 'old.png': createPngBytes({ seed: 3 }) },
  buttons: [oldButton],
  boards: [createBoard([oldButton], { name: 'Old' })],
};

function exportSample(format: 'bundle' | 'obz'): Promise<Uint8Array> {
  return new TransferDevice(SAMPLE_DATA).exportBytes(format);
}

/** Ignores ids, which Merge generates. Throws if a media file is missing. */
function summarizeDevice(device: TransferDevice) {
  const { buttons, boards } = device.describeSetup();
  return {
    buttons: buttons.map(button => `${button.text} ${button.imageUri}`).sort(),
    boards: boards.map(board => [board.name, board.slotButtonIds.map(Boolean)]),
    settings: device.store.getState().settings,
  };
}

describe.each([
  ['bundle', 'replace'],
  ['bundle', 'merge'],
  ['obz', 'replace'],
] as const)('a %s imported with %s', (format, mode) => {
  test.each([
    ['failure', 'failOnce'],
    ['kill', 'failFrom'],
  ] as const)(
    'leaves the whole old or the whole new setup after a %s at any write',
    async (_, fault) => {
      const bytes = await exportSample(format);
      const reference = new TransferDevice(OLD_DATA);
      const oldSummary = summarizeDevice(reference);
      reference.services.writeFaults.writeCount = 0;
      await reference.importBytes(bytes, mode);
      const outcomes = new Set<boolean>();

      for (
        let index = 0;
        index < reference.services.writeFaults.writeCount;
        index++
      ) {
        const device = new TransferDevice(OLD_DATA);
        device.services.writeFaults[fault](index);
        const error = await device.importBytes(bytes, mode).then(
          () => null,
          (reason: unknown) => reason,
        );
        device.restart();
        await device.store.dispatch(removeUnusedFiles(device.store.getState()));

        expect(error).not.toBeInstanceOf(ImportError);
        expect(summarizeDevice(device)).toEqual(
          error ? oldSummary : summarizeDevice(reference),
        );
        outcomes.add(error === null);
      }
      expect(outcomes.size).toBe(2);
    },
  );
});

/** Resolves with the device if `bytes` imported whole, or null if they were refused with nothing changed. */
async function importOrRefuse(bytes: Uint8Array) {
  const device = new TransferDevice(OLD_DATA);
  const snapshot = device.takeSnapshot();
  const imported = await device.importBytes(bytes).catch((error: unknown) => {
    expect(error).toBeInstanceOf(ImportError);
    expect(device.takeSnapshot()).toEqual(snapshot);
    return null;
  });
  if (!imported) {
    return null;
  }
  device.restart();
  expect(device.setup).toEqual(imported.setup);
  expect(summarizeDevice(device).settings.hasUnreportedDataLoss).toBe(false);
  return { device, omissions: imported.omissions };
}

function createMutationArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  return fc
    .tuple(
      fc.noBias(fc.nat(bytes.length - 1)),
      fc.nat(2),
      fc.uint8Array({ maxLength: 2 }),
    )
    .map(([index, removedCount, insertedBytes]) =>
      joinBytes(
        bytes.subarray(0, index),
        insertedBytes,
        bytes.subarray(index + removedCount),
      ),
    );
}

function listContainers(value: unknown): object[] {
  return typeof value === 'object' && value !== null
    ? [value, ...Object.values(value).flatMap(listContainers)]
    : [];
}

/** Replaces or removes one value anywhere in `json`. */
function createFieldMutationArbitrary(json: string): fc.Arbitrary<object> {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(
      undefined,
      null,
      '',
      'juice',
      'image-1',
      'audio-2',
      'x'.repeat(300),
      -1,
      2,
      4,
    ),
  );
  return fc.tuple(fc.noBias(fc.nat()), valueArbitrary).map(([index, value]) => {
    const root = JSON.parse(json);
    const fields = listContainers(root).flatMap(container =>
      Object.keys(container).map(key => ({ container, key })),
    );
    const { container, key } = fields[index % fields.length];
    Object.assign(container, { [key]: value });
    return root;
  });
}

describe('a damaged file', () => {
  const parameters = { numRuns: 300 };

  test.each(['bundle', 'obz'] as const)(
    'is refused when it is a truncated %s',
    async format => {
      const bytes = await exportSample(format);

      await fc.assert(
        // The last byte of a bundle is a line break.
        fc.asyncProperty(fc.nat(bytes.length - 2), async length => {
          expect(await importOrRefuse(bytes.subarray(0, length))).toBeNull();
        }),
      );
    },
  );

  test('imports whole or changes nothing when bytes of a bundle differ', async () => {
    await fc.assert(
      fc.asyncProperty(
        createMutationArbitrary(await exportSample('bundle')),
        async bytes => {
          const { setup } = (await importOrRefuse(bytes))?.device ?? {};

          expect([undefined, 5]).toContain(setup?.buttons.length);
          expect([undefined, 3]).toContain(setup?.boards.length);
        },
      ),
      parameters,
    );
  });

  test('loses nothing unreported when bytes of an .obz differ', async () => {
    const original = createZip(unzipSync(await exportSample('obz')));
    const expected = new TransferDevice(SAMPLE_DATA).describeSetup();

    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(original), async bytes => {
        const result = await importOrRefuse(bytes);
        const isLossReported =
          !result || Object.values(result.omissions).some(Boolean);

        expect(
          isLossReported ? expected : result.device.describeSetup(),
        ).toEqual(expected);
      }),
      parameters,
    );
  });

  test('imports validly or changes nothing when a field of a bundle differs', async () => {
    const json = strFromU8(await exportSample('bundle'));

    await fc.assert(
      fc.asyncProperty(createFieldMutationArbitrary(json), async bundle => {
        await importOrRefuse(encodeJson(bundle));
      }),
      parameters,
    );
  });

  test.each(['manifest.json', 'boards/2.obf', 'boards/unplaced.obf'])(
    'imports validly or changes nothing when a field of %s differs',
    async path => {
      const entries = unzipSync(await exportSample('obz'));

      await fc.assert(
        fc.asyncProperty(
          createFieldMutationArbitrary(strFromU8(entries[path])),
          async value => {
            await importOrRefuse(createZip({ ...entries, [path]: value }));
          },
        ),
      );
    },
  );
});
