import { strFromU8, unzipSync } from 'fflate';
import { DEFAULT_PORTABLE_SETTINGS } from '../../src/domain/settings';
import { writeExportFile } from '../../src/store/transfer/exportThunks';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import {
  createTask,
  importOnNewDevice,
  toBase64,
  TransferDevice,
} from '../../test-utils/transfer';

async function exportBundle(device: TransferDevice, boardId?: string) {
  return JSON.parse(strFromU8(await device.exportBytes('bundle', boardId)));
}

describe('a bundle', () => {
  test('has the fields of the specification, with media ids as uris', async () => {
    const bundle = await exportBundle(new TransferDevice(SAMPLE_DATA));

    expect(bundle.formatVersion).toBe(1);
    expect(new Date(bundle.exportedAt).toISOString()).toBe(bundle.exportedAt);
    expect(bundle.media).toContainEqual({
      id: bundle.buttons[0].imageUri,
      kind: 'image',
      mime: 'image/jpeg',
      base64: toBase64(SAMPLE_DATA.media['photo.jpg']),
    });
  });

  test('of the whole setup carries the portable settings and nothing of the lock', async () => {
    const settings = {
      ...SAMPLE_DATA.settings,
      hasPasscode: true,
      failedTries: 2,
    };

    const bundle = await exportBundle(
      new TransferDevice({ ...SAMPLE_DATA, settings }),
    );

    expect(bundle.settings).toEqual({
      ...DEFAULT_PORTABLE_SETTINGS,
      ...SAMPLE_DATA.settings,
    });
  });

  test('of one board carries no settings', async () => {
    const bundle = await exportBundle(
      new TransferDevice(SAMPLE_DATA),
      'board-Music',
    );

    expect(bundle).not.toHaveProperty('settings');
  });

  test('of one board holds no media of other boards', async () => {
    const bundle = await exportBundle(
      new TransferDevice(SAMPLE_DATA),
      'board-Music',
    );

    expect(bundle.media).toEqual([
      expect.objectContaining({
        base64: toBase64(SAMPLE_DATA.media['song.mp3']),
      }),
    ]);
  });
});

describe('an .obz', () => {
  async function exportEntries(boardId?: string) {
    const entries = unzipSync(
      await new TransferDevice(SAMPLE_DATA).exportBytes('obz', boardId),
    );
    const readJson = (path: string) => JSON.parse(strFromU8(entries[path]));
    const manifest = readJson('manifest.json');
    return { entries, manifest, root: readJson(manifest.root), readJson };
  }

  test('has the start board as its root', async () => {
    expect((await exportEntries()).root.name).toBe('Drinks');
  });

  test('lists each of its entries in the manifest', async () => {
    const { entries, manifest } = await exportEntries();
    const { boards, images, sounds } = manifest.paths;

    expect(Object.keys(entries).sort()).toEqual(
      [
        'manifest.json',
        ...Object.values({ ...boards, ...images, ...sounds }),
      ].sort(),
    );
  });

  test('describes a board in the standard fields', async () => {
    const { root } = await exportEntries('board-Drinks');

    expect(root).toMatchObject({
      format: 'open-board-0.1',
      id: 'board-Drinks',
      locale: 'en',
      grid: { rows: 1, columns: 2, order: [['juice', 'button-More']] },
      buttons: [
        {
          label: 'Jus d’été 🧃',
          background_color: 'rgb(253, 186, 116)',
          image_id: 'image-1',
          sound_id: 'audio-2',
        },
        {
          vocalization: SAMPLE_DATA.buttons[1].spokenText,
          load_board: { id: 'board-Morning', path: 'boards/2.obf' },
        },
      ],
      images: [
        {
          id: 'image-1',
          path: 'images/image-1.jpg',
          content_type: 'image/jpeg',
          width: 64,
          height: 48,
        },
        { content_type: 'image/svg+xml', width: 40, height: 30 },
      ],
      sounds: [
        {
          id: 'audio-2',
          path: 'sounds/audio-2.m4a',
          content_type: 'audio/mp4',
          duration: 2,
        },
      ],
    });
  });

  test('holds only the media that its boards use', async () => {
    const { entries } = await exportEntries('board-Music');

    expect(Object.keys(entries)).toEqual([
      'sounds/audio-1.mp3',
      'boards/1.obf',
      'manifest.json',
    ]);
  });
});

describe.each(['bundle', 'obz'] as const)('exporting as %s', format => {
  const request = { format, boardId: null, name: 'Setup' };

  test('shares a board with the boards it links to and their buttons only', async () => {
    const bytes = await new TransferDevice(SAMPLE_DATA).exportBytes(
      format,
      'board-Drinks',
    );

    const { boards, buttons } = await importOnNewDevice(bytes);

    expect(boards.map(board => board.name)).toEqual(['Drinks', 'Morning']);
    expect(buttons.map(button => button.id)).toEqual([
      'juice',
      'button-More',
      'picture',
    ]);
  });

  test('names the file after the board, inside the cache directory', async () => {
    const { store } = new TransferDevice(SAMPLE_DATA);

    const { path } = await store.dispatch(
      writeExportFile({ ...request, name: '../Juice / Milk' }, createTask()),
    );

    expect(path).toMatch(/^\/cache\/sayso\/[\w-]+\/Juice Milk\.(json|obz)$/);
  });

  describe('with a missing and a corrupt media file', () => {
    function createDamagedDevice() {
      const device = new TransferDevice(SAMPLE_DATA);
      const { files } = device.services.fileSystem;
      files.delete(device.getMediaPath('logo.png'));
      files.set(device.getMediaPath('voice.m4a'), Uint8Array.of(1, 2, 3));
      return device;
    }

    test('counts them', async () => {
      const file = await createDamagedDevice().store.dispatch(
        writeExportFile(request, createTask()),
      );

      expect(file.missingMediaCount).toBe(2);
    });

    test('writes a file that imports with every button', async () => {
      const { buttons } = await importOnNewDevice(
        await createDamagedDevice().exportBytes(format),
      );

      expect(buttons).toHaveLength(SAMPLE_DATA.buttons.length);
      expect(buttons).toEqual(
        expect.arrayContaining([
          expect.objectContaining({ id: 'picture', text: '…', imageUri: null }),
          expect.objectContaining({
            id: 'juice',
            imageWidth: 64,
            recordingUri: null,
            recordingMs: null,
          }),
        ]),
      );
    });
  });

  test('rejects and leaves no file when the write fails', async () => {
    const device = new TransferDevice(SAMPLE_DATA);
    const snapshot = device.takeSnapshot();
    device.services.writeFaults.failOnce();

    await expect(device.exportBytes(format)).rejects.toThrow(
      'Injected write failure',
    );

    expect(device.takeSnapshot()).toEqual(snapshot);
  });
});
