import { strToU8 } from 'fflate';
import { DEFAULT_PORTABLE_SETTINGS } from '../../src/domain/settings';
import {
  createJpegBytes,
  createM4aBytes,
  createPngBytes,
  joinBytes,
} from '../../test-utils/mediaBytes';
import { createBundle } from '../../test-utils/setupFiles';
import {
  createZip,
  encodeJson,
  getRefusal,
  importOnNewDevice,
  toBase64,
  TransferDevice,
} from '../../test-utils/transfer';

type Changes = Parameters<typeof createBundle>[0];

const {
  buttons: [BUTTON],
  boards: [BOARD],
  media: [MEDIA],
} = createBundle();

function importBundle(changes?: Changes) {
  return importOnNewDevice(encodeJson(createBundle(changes)));
}

describe('a valid bundle', () => {
  test('needs only the fields of the specification', async () => {
    const { buttons, boards, device } = await importBundle();

    expect(boards).toEqual([BOARD]);
    expect(buttons).toEqual([
      {
        ...BUTTON,
        imageUri: expect.any(String),
        spokenText: '',
        nextBoardId: null,
      },
    ]);
    expect(device.readMedia(buttons[0].imageUri)).toEqual(createPngBytes());
  });

  test('may have unknown fields, which are ignored', async () => {
    const extra = { notes: { tags: ['a'] } };

    const { device } = await importBundle({
      root: extra,
      button: extra,
      board: extra,
      media: extra,
    });

    expect(device.describeSetup()).toEqual(
      (await importBundle()).device.describeSetup(),
    );
  });

  test('orders its boards by sortIndex', async () => {
    const boards = [
      { ...BOARD, sortIndex: 7 },
      { ...BOARD, id: 'd2', name: 'First', sortIndex: 3 },
    ];

    expect((await importBundle({ root: { boards } })).boards).toMatchObject([
      { name: 'First', sortIndex: 0 },
      { name: 'Drinks', sortIndex: 1 },
    ]);
  });

  test('never has a media id used as a file name', async () => {
    const id = '../../boards.png';

    const { device } = await importBundle({
      button: { imageUri: id },
      media: { id },
    });

    expect(device.takeSnapshot().paths).toEqual([
      expect.stringMatching(/^\/documents\/media\/[\w-]+-\d+\.png$/),
    ]);
  });

  test('takes an absent picture size from the upright picture', async () => {
    const { buttons } = await importBundle({
      button: { imageWidth: 0, imageHeight: 0 },
      media: {
        mime: 'image/jpg',
        base64: toBase64(createJpegBytes({ orientation: 6 })),
      },
    });

    expect(buttons[0]).toMatchObject({ imageWidth: 48, imageHeight: 64 });
  });

  test('has a board without a name named after its buttons', async () => {
    expect((await importBundle({ board: { name: ' ' } })).boards[0].name).toBe(
      'Juice',
    );
  });

  test('has absent settings fields filled with defaults, and lock fields ignored', async () => {
    const bundle = createBundle({
      root: { settings: { rate: 2, locked: true } },
    });

    const { settings } = await new TransferDevice().prepareBytes(
      encodeJson(bundle),
    );

    expect(settings).toEqual({ ...DEFAULT_PORTABLE_SETTINGS, rate: 2 });
  });

  test('does not keep media that no button uses', async () => {
    const { device } = await importBundle({ button: { imageUri: null } });

    expect(device.takeSnapshot().paths).toEqual([]);
  });
});

describe('an invalid file', () => {
  test.each([
    ['an empty file', joinBytes()],
    ['plain text', strToU8('Juice, Milk')],
    ['a picture', createJpegBytes()],
    ['a JSON array', encodeJson([1, 2])],
    [
      'an unrelated JSON object',
      encodeJson({ name: 'app', images: [1], media: [{}] }),
    ],
    ['an unrelated zip', createZip({ 'manifest.json': { name: 'app' } })],
  ])('has an unknown format when it is %s', async (_, bytes) => {
    expect(await getRefusal(bytes)).toEqual({ reason: 'unknownFormat' });
  });

  const recording = {
    kind: 'audio',
    mime: 'audio/mp4',
    base64: toBase64(createM4aBytes()),
  };
  const truncatedPng = toBase64(createPngBytes().subarray(0, -5));

  test.each<[string, Changes, string, string?]>([
    ['a later version', { root: { formatVersion: 2 } }, 'unknownVersion'],
    ['no boards array', { root: { boards: undefined } }, 'damaged'],
    ['a setting out of range', { root: { settings: { rate: 9 } } }, 'damaged'],
    ['a colour name', { button: { bgColor: 'red' } }, 'invalidItem', 'Juice'],
    [
      'an impossible date',
      { button: { createdAt: '2026-13-45' } },
      'invalidItem',
      'Juice',
    ],
    [
      'a button without content',
      { button: { text: ' ', imageUri: null } },
      'invalidItem',
      '#1',
    ],
    ['a layout of 3', { board: { layout: 3 } }, 'invalidItem', 'Drinks'],
    [
      'fewer slots than the layout',
      { board: { layout: 4 } },
      'invalidItem',
      'Drinks',
    ],
    [
      'a duplicate button id',
      { root: { buttons: [BUTTON, BUTTON] } },
      'invalidItem',
      'Juice',
    ],
    [
      'a duplicate board id',
      { root: { boards: [BOARD, BOARD] } },
      'invalidItem',
      'Drinks',
    ],
    [
      'a duplicate media id',
      { root: { media: [MEDIA, MEDIA] } },
      'invalidItem',
      '#2',
    ],
    [
      'media without content',
      { media: { base64: undefined } },
      'invalidItem',
      '#1',
    ],
    [
      'an absent button',
      { board: { slotButtonIds: ['b1', 'b2'] } },
      'brokenReference',
      'Drinks',
    ],
    [
      'an absent board',
      { button: { nextBoardId: 'd2' } },
      'brokenReference',
      'Juice',
    ],
    [
      'a URL as a recording',
      { button: { recordingUri: 'https://example.invalid/a' } },
      'brokenReference',
      'Juice',
    ],
    [
      'a foreign character in base64',
      { media: { base64: MEDIA.base64.replace('A', '!') } },
      'invalidMedia',
      'Juice',
    ],
    [
      'a truncated picture',
      { media: { base64: truncatedPng } },
      'invalidMedia',
      'Juice',
    ],
    [
      'a PNG declared as JPEG',
      { media: { mime: 'image/jpeg' } },
      'invalidMedia',
      'Juice',
    ],
    ['a recording as a picture', { media: recording }, 'invalidMedia', 'Juice'],
    [
      'unused invalid media',
      { button: { imageUri: null }, media: { base64: 'AAAA' } },
      'invalidMedia',
      '#1',
    ],
  ])('is refused for %s', async (_, changes, reason, itemName = undefined) => {
    expect(await getRefusal(encodeJson(createBundle(changes)))).toEqual({
      reason,
      itemName,
    });
  });

  test('is refused rather than misread when it is not UTF-8', async () => {
    const latin1 = joinBytes(
      JSON.stringify(createBundle({ button: { text: 'Café' } })),
    );

    expect(await getRefusal(latin1)).toEqual({ reason: 'damaged' });
  });
});
