import fc from 'fast-check';
import { acceptMedia } from '../../src/formats/media/acceptMedia';
import {
  inspectAudio,
  inspectImage,
} from '../../src/formats/media/inspectMedia';
import {
  createJpegBytes,
  createM4aBytes,
  createMp3Bytes,
  createMp4Box,
  createPngBytes,
  createSvgBytes,
  joinBytes,
} from '../../test-utils/mediaBytes';

const gif = joinBytes(
  'GIF89a',
  [2, 0, 1, 0, 0x80, 0, 0, 0, 0, 0, 255, 255, 255],
  [0x21, 0xf9, 4, 1, 0, 0, 0, 0],
  [0x2c, 0, 0, 0, 0, 2, 0, 1, 0, 0, 2, 2, 0x04, 0x0a, 0, 0x3b],
);
const webp = joinBytes(
  'RIFF',
  [22, 0, 0, 0],
  'WEBPVP8L',
  [10, 0, 0, 0, 0x2f, 1, 0, 0, 0x10, 7, 16, 17, 17, 0],
);
const wav = joinBytes(
  'RIFF',
  [40, 0, 0, 0],
  'WAVEfmt ',
  [16, 0, 0, 0],
  new Uint8Array(16),
  'data',
  [4, 0, 0, 0, 1, 2, 3, 4],
);
const oggPage = joinBytes('OggS', new Uint8Array(22), [1, 3], 'abc');
const aacFrame = [0xff, 0xf1, 0x50, 0x40, 0x01, 0x3f, 0xfc, 1, 2];
const UNKNOWN_SIZE = [0x01, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff];
const liveWebm = joinBytes(
  [0x1a, 0x45, 0xdf, 0xa3, 0x87, 0x42, 0x82, 0x84],
  'webm',
  [
    0x18,
    0x53,
    0x80,
    0x67,
    ...UNKNOWN_SIZE,
    0x1f,
    0x43,
    0xb6,
    0x75,
    ...UNKNOWN_SIZE,
  ],
  [0xa3, 0x85, 0x81, 0, 0, 0x80, 1],
);
const fragmentedMp4 = joinBytes(
  ...['ftyp', 'moov', 'moof', 'mdat'].map(type => createMp4Box(type, 'iso5')),
);

describe.each([
  ['image/jpeg', createJpegBytes(), 'jpg', 64, 48, false],
  ['image/png', createPngBytes(), 'png', 3, 2, true],
  ['image/png', createPngBytes({ hasAlpha: false }), 'png', 3, 2, false],
  ['image/gif', gif, 'gif', 2, 1, true],
  ['image/webp', webp, 'webp', 2, 1, true],
  ['image/svg+xml', createSvgBytes(), 'svg', 40, 30, true],
])('%s (%#)', (mime, bytes, extension, width, height, hasTransparency) => {
  test('is recognised with its size and transparency', () => {
    expect(inspectImage(bytes)).toMatchObject({
      mime,
      extension,
      width,
      height,
      hasTransparency,
      orientation: 1,
    });
  });

  test('is refused when truncated anywhere', () => {
    expect(
      [...bytes.keys()].filter(length =>
        inspectImage(bytes.subarray(0, length)),
      ),
    ).toEqual([]);
  });

  test('is not audio', () => {
    expect(inspectAudio(bytes)).toBeNull();
  });
});

describe.each([
  ['audio/mp4', createM4aBytes(), 'm4a'],
  ['audio/mp4', fragmentedMp4, 'm4a'],
  ['audio/aac', joinBytes(aacFrame, aacFrame), 'aac'],
  ['audio/mpeg', createMp3Bytes(), 'mp3'],
  ['audio/wav', wav, 'wav'],
  ['audio/ogg', joinBytes(oggPage, oggPage, oggPage), 'ogg'],
  ['audio/webm', liveWebm, 'webm'],
])('%s (%#)', (mime, bytes, extension) => {
  test('is recognised', () => {
    expect(inspectAudio(bytes)).toMatchObject({ mime, extension });
  });

  test('is refused when its last block is incomplete', () => {
    expect(inspectAudio(bytes.subarray(0, -1))).toBeNull();
  });

  test('is not an image', () => {
    expect(inspectImage(bytes)).toBeNull();
  });
});

test('reports the EXIF orientation and the size as stored', () => {
  expect(inspectImage(createJpegBytes({ orientation: 6 }))).toMatchObject({
    orientation: 6,
    width: 64,
  });
});

test('accepts a JPEG with camera data after its end', () => {
  expect(
    inspectImage(joinBytes(createJpegBytes(), 'trailer\xd9'))?.format,
  ).toBe('jpeg');
});

test('refuses a PNG whose pixel data is corrupt', () => {
  const bytes = createPngBytes();
  bytes[45] += 1;

  expect(inspectImage(bytes)).toBeNull();
});

test('refuses a recording that was interrupted before its index was written', () => {
  expect(
    inspectAudio(
      joinBytes(createMp4Box('ftyp', 'M4A '), createMp4Box('mdat', 'abc')),
    ),
  ).toBeNull();
});

test('does not accept a picture above 50 megapixels', () => {
  expect(
    acceptMedia(createJpegBytes({ width: 10_000, height: 5001 }), 'image'),
  ).toBeNull();
});

test('returns, without throwing, for any bytes after a known signature', () => {
  const samples = [
    createJpegBytes(),
    createPngBytes(),
    gif,
    webp,
    wav,
    oggPage,
    liveWebm,
    fragmentedMp4,
    createMp3Bytes(),
  ];

  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.nat(30),
      fc.uint8Array({ size: 'medium' }),
      (sample, length, tail) => {
        const bytes = joinBytes(sample.subarray(0, length), tail);

        expect(() => [inspectImage(bytes), inspectAudio(bytes)]).not.toThrow();
      },
    ),
    { numRuns: 500 },
  );
});
