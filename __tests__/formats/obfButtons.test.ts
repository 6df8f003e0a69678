import {
  createMp3Bytes,
  createPngBytes,
  createSvgBytes,
} from '../../test-utils/mediaBytes';
import { createObf, toDataUri } from '../../test-utils/setupFiles';
import {
  encodeJson,
  getRefusal,
  importOnNewDevice,
} from '../../test-utils/transfer';

const png = createPngBytes();
const svg = createSvgBytes('<rect width="50%" height="9"/>');
const svgText = Buffer.from(svg).toString();

async function importButton(button: object, fields?: object) {
  const result = await importOnNewDevice(
    encodeJson(createObf([button, 'Other'], fields)),
  );
  return { ...result, button: result.buttons[0] };
}

describe('text', () => {
  test.each([
    ['a label', { label: 'kids' }, 'kids', ''],
    [
      'a vocalization',
      { label: 'kids', vocalization: 'children' },
      'kids',
      'children',
    ],
    [
      'a vocalization equal to the label',
      { label: 'kids', vocalization: 'kids' },
      'kids',
      '',
    ],
    ['an empty label', { label: '', vocalization: 'Hello' }, 'Hello', 'Hello'],
    ['line breaks', { label: ' I want\r\nmore\n' }, 'I want more', ''],
    ['a number as label', { label: 7, vocalization: null }, '7', ''],
    ['a non-Latin label', { label: 'صرخة 水' }, 'صرخة 水', ''],
  ])('is read from %s', async (_, fields, text, spokenText) => {
    expect((await importButton(fields)).button).toMatchObject({
      text,
      spokenText,
    });
  });

  test('above 60 characters is shortened, reported and still spoken in full', async () => {
    const label = '🧃'.repeat(61);

    const { button, omissions } = await importButton({ label });

    expect(button).toMatchObject({
      text: `${'🧃'.repeat(59)}…`,
      spokenText: label,
    });
    expect(omissions).toEqual({ shortenedTexts: 1 });
  });

  test('to speak is shortened above 200 characters and reported', async () => {
    const { button, omissions } = await importButton({
      label: 'a',
      vocalization: 'b'.repeat(201),
    });

    expect(button.spokenText).toHaveLength(200);
    expect(omissions).toEqual({ shortenedTexts: 1 });
  });
});

test.each([
  ['rgb( 255, 0,  10) ', '#FF000A'],
  ['rgba(0, 255, 0, 0.5)', '#80FF80'],
  ['rgba(0, 0, 0, 0)', '#FFFFFF'],
  ['#f80', '#FF8800'],
  ['#c0c0c0', '#C0C0C0'],
  ['yellow', '#FFFF00'],
  ['no colour', '#FFFFFF'],
  [undefined, '#FFFFFF'],
])('the colour %j becomes %s', async (color, expected) => {
  expect(
    (await importButton({ label: 'a', background_color: color })).button
      .bgColor,
  ).toBe(expected);
});

describe('a picture', () => {
  const importImage = (image: object) =>
    importButton(
      { label: 'a', image_id: 0 },
      { images: [{ id: '0', ...image }] },
    );

  test.each([
    [
      'an inline PNG',
      { data: toDataUri('image/png', png), content_type: 'image/png' },
      png,
    ],
    ['an inline SVG', { data: toDataUri('image/svg+xml', svg) }, svg],
    [
      'data of another type than declared',
      { data: toDataUri('image/jpeg', png) },
      png,
    ],
    [
      'percent-encoded data',
      { data: `data:image/svg+xml,${encodeURIComponent(svgText)}` },
      svg,
    ],
    ['unencoded data', { data: `data:image/svg+xml;utf8,${svgText}` }, svg],
    ['a data URI in url', { url: toDataUri('image/png', png) }, png],
    [
      'data that also has a URL',
      { data: toDataUri('image/png', png), url: 'https://example.invalid' },
      png,
    ],
  ])('is kept from %s', async (_, image, expected) => {
    const { device, button, omissions } = await importImage(image);

    expect(device.readMedia(button.imageUri)).toEqual(expected);
    expect(omissions).toEqual({});
  });

  test('has its real size, not the declared one', async () => {
    const { button } = await importImage({
      data: toDataUri('image/png', png),
      width: 300,
      height: 300,
    });

    expect(button).toMatchObject({ imageWidth: 3, imageHeight: 2 });
  });

  test.each([
    ['only a URL', { url: 'https://example.invalid/a.png' }, 'onlinePictures'],
    [
      'only a symbol name',
      { symbol: { set: 'set', filename: 'a.png' } },
      'onlinePictures',
    ],
    ['a path outside an archive', { path: 'images/a.png' }, 'missingPictures'],
    [
      'truncated',
      { data: toDataUri('image/png', png.subarray(0, 40)) },
      'missingPictures',
    ],
    ['not listed', { id: 'other' }, 'missingPictures'],
  ])('that is %s is reported, and its button kept', async (_, image, kind) => {
    const { button, omissions } = await importImage(image);

    expect(button).toMatchObject({ text: 'a', imageUri: null });
    expect(omissions).toEqual({ [kind]: 1 });
  });

  test('needs no label', async () => {
    const images = [{ id: 1, data: toDataUri('image/png', png) }];

    const { button } = await importButton(
      { label: '', image_id: 1 },
      { images },
    );

    expect(button).toMatchObject({ text: '', imageWidth: 3 });
  });

  test('is stored without its remote references', async () => {
    const data = toDataUri(
      'image/svg+xml',
      createSvgBytes('<image href="https://example.invalid"/>'),
    );

    const { device, button } = await importImage({ data });

    expect(device.readMedia(button.imageUri)).toEqual(
      createSvgBytes('<image href=""/>'),
    );
  });
});

describe('a sound', () => {
  const sounds = [
    {
      id: 'inline',
      data: toDataUri('audio/mp3', createMp3Bytes()),
      duration: 1.5,
    },
    { id: 'online', url: 'https://example.invalid/a.mp3' },
  ];

  test('is kept with its duration', async () => {
    const { device, button } = await importButton(
      { label: 'a', sound_id: 'inline' },
      { sounds },
    );

    expect(device.readMedia(button.recordingUri)).toEqual(createMp3Bytes());
    expect(button.recordingMs).toBe(1500);
  });

  test('keeps a button that has nothing to show', async () => {
    expect(
      (await importButton({ sound_id: 'inline' }, { sounds })).button.text,
    ).toBe('♪');
  });

  test.each([
    ['online', 'onlineSounds'],
    ['absent', 'missingSounds'],
  ])('that is %s is reported', async (id, kind) => {
    expect(
      (await importButton({ label: 'a', sound_id: id }, { sounds })).omissions,
    ).toEqual({ [kind]: 1 });
  });
});

test.each([
  [{ label: 'a', hidden: true }, 'hiddenButtons'],
  [{ label: 'Clear', action: ':clear' }, 'actionButtons'],
  [{ label: 's', actions: ['+s', ':space'] }, 'actionButtons'],
  [{ label: 's', vocalization: '+s' }, 'actionButtons'],
  [{ label: ' ', image_id: '' }, 'blankButtons'],
])(
  'the button %j leaves its slot empty and counts in %s',
  async (button, kind) => {
    const { slotTexts, omissions } = await importButton(button);

    expect(slotTexts).toEqual([[null, 'Other']]);
    expect(omissions).toEqual({ [kind]: 1 });
  },
);

test('a file without a usable button is refused', async () => {
  const obf = createObf([{ label: 'a', action: '+a' }]);

  expect(await getRefusal(encodeJson(obf))).toEqual({ reason: 'noButtons' });
});
