import { strFromU8, strToU8, unzipSync } from 'fflate';
import { createMp3Bytes, createPngBytes } from '../../test-utils/mediaBytes';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { createObf } from '../../test-utils/setupFiles';
import {
  createZip,
  importOnNewDevice,
  TransferDevice,
} from '../../test-utils/transfer';

const png = createPngBytes();
const food = createObf([...'abcde'], { id: 'food', name: 'Food' });
const BOARD_PATHS = { food: 'boards/food.obf', main: 'boards/main.obf' };

function createEntries(main: object, manifest: object = {}) {
  return {
    'manifest.json': {
      root: 'boards/main.obf',
      paths: { boards: BOARD_PATHS },
      ...manifest,
    },
    'boards/food.obf': food,
    'boards/main.obf': main,
    'images/a.png': png,
    'sounds/a.mp3': createMp3Bytes(),
  };
}

function importEntries(entries: Record<string, object>) {
  return importOnNewDevice(createZip(entries));
}

describe('boards', () => {
  const main = createObf(['Hello']);

  test.each([
    ['the root first', createEntries(main), ['Main', 'Food']],
    [
      'the manifest order without a root',
      createEntries(main, { root: undefined }),
      ['Food', 'Main'],
    ],
    [
      'those that the manifest omits last',
      createEntries(main, { paths: undefined }),
      ['Main', 'Food'],
    ],
    [
      'the archive order without a manifest',
      { 'b.obf': main, 'a.OBF': food },
      ['Main', 'Food'],
    ],
  ])('arrive with %s', async (_, entries, expected) => {
    expect(
      (await importEntries(entries)).groups.map(group => group.name),
    ).toEqual(expected);
  });

  test('may start with a byte-order mark', async () => {
    const { slotTexts } = await importEntries({
      'a.obf': strToU8(`\ufeff${JSON.stringify(main)}`),
    });

    expect(slotTexts).toEqual([['Hello', null]]);
  });

  test('that the manifest lists and the archive lacks are reported', async () => {
    const entries = createEntries(main, {
      paths: { boards: { ...BOARD_PATHS, x: 'x.obf' } },
    });

    expect((await importEntries(entries)).omissions).toEqual({
      skippedBoards: 1,
    });
  });
});

describe('a link', () => {
  const importLink = (link: object, label = 'Eat') =>
    importEntries(createEntries(createObf([{ label, load_board: link }])));

  test.each([
    [{ path: 'boards/food.obf' }],
    [{ path: './food.obf' }],
    [{ id: 'food' }],
    [{ id: 'food', path: 'renamed.obf', url: 'https://example.invalid' }],
  ])('given as %j opens the first part of its board', async link => {
    const { buttons, boards } = await importLink(link);

    expect(
      boards.find(board => board.id === buttons[0].nextBoardId)?.name,
    ).toBe('Food (1/2)');
  });

  test('without a label shows the name of its board', async () => {
    expect((await importLink({ id: 'food' }, '')).buttons[0].text).toBe('Food');
  });

  test.each([[{ url: 'https://example.invalid' }], [{ path: 'absent.obf' }]])(
    'out of the file, %j, is reported and its button kept',
    async link => {
      const { buttons, omissions } = await importLink(link);

      expect(buttons[0]).toMatchObject({ text: 'Eat', nextBoardId: null });
      expect(omissions).toEqual({ brokenLinks: 1 });
    },
  );

  test('to a keyboard is reported, with the board and its keys', async () => {
    const { omissions } = await importEntries({
      ...createEntries(
        createObf([{ label: 'Type', load_board: { id: 'keys' } }]),
      ),
      'keys.obf': createObf([{ label: 'a', action: '+a' }], { id: 'keys' }),
    });

    expect(omissions).toEqual({
      brokenLinks: 1,
      skippedBoards: 1,
      actionButtons: 1,
    });
  });
});

describe('media', () => {
  const createMain = (path?: string) =>
    createObf([{ label: 'a', image_id: 9 }], {
      images: path ? [{ id: 9, path }] : [],
    });

  async function expectPicture(entries: Record<string, object>) {
    const { device, buttons } = await importEntries(entries);

    expect(device.readMedia(buttons[0].imageUri)).toEqual(png);
    expect(device.takeSnapshot().paths).toEqual([
      expect.stringMatching(/^\/documents\/media\/[\w-]+-\d+\.png$/),
    ]);
  }

  test.each([
    'images/a.png',
    '/images/a.png',
    '../images/a.png',
    'images\\a.png',
  ])('is found by the path %s, with no content_type', async path => {
    await expectPicture(createEntries(createMain(path)));
  });

  test('is found through the manifest alone', async () => {
    await expectPicture(
      createEntries(createMain(), { paths: { images: { 9: 'images/a.png' } } }),
    );
  });

  test('is found when a folder was zipped on macOS', async () => {
    const entries = Object.entries(createEntries(createMain('images/a.png')));

    await expectPicture({
      ...Object.fromEntries(
        entries.map(([path, value]) => [`My set/${path}`, value]),
      ),
      '__MACOSX/My set/boards/._main.obf': Uint8Array.of(0, 5, 22, 7),
    });
  });

  test('is never written to the path that its entry names', async () => {
    const path = '../../documents/boards.sh';

    await expectPicture({ ...createEntries(createMain(path)), [path]: png });
  });

  test('whose path is absent from the archive is reported', async () => {
    const { omissions } = await importEntries(
      createEntries(createMain('images/absent.png')),
    );

    expect(omissions).toEqual({ missingPictures: 1 });
  });

  test('includes MP3 sounds by path', async () => {
    const main = createObf([{ label: 'a', sound_id: 's' }], {
      sounds: [{ id: 's', path: 'sounds/a.mp3' }],
    });

    const { device, buttons } = await importEntries(createEntries(main));

    expect(device.readMedia(buttons[0].recordingUri)).toEqual(createMp3Bytes());
  });
});

test('a shared button that another app changed on one board becomes two buttons', async () => {
  const entries = unzipSync(
    await new TransferDevice(SAMPLE_DATA).exportBytes('obz', 'board-Drinks'),
  );
  const changedBoard = strFromU8(entries['boards/2.obf']).replace(
    'Jus d’été 🧃',
    'Water',
  );

  const { slotTexts } = await importEntries({
    ...entries,
    'boards/2.obf': strToU8(changedBoard),
  });

  expect(slotTexts).toEqual([
    ['Jus d’été 🧃', 'More'],
    [null, '', null, 'Water'],
  ]);
});
