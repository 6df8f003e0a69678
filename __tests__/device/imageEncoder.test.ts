import { native } from '../../test-utils/libraries/mockLibraries';
import { imageEncoder } from '../../src/services/device/imageEncoder';
import type { EncodingOptions } from '../../src/services/imageEncoder';
import { createJpegBytes } from '../../test-utils/mediaBytes';
import type { PixelRows } from '../../test-utils/libraries/FakeImages';
import { addFile } from '../../test-utils/libraries/fs';

const SOURCE_PATH = '/app/Caches/sayso/source.jpg';
const OUTPUT_PATH = '/app/Caches/sayso/output';
const UPRIGHT_ROWS = ['abc', 'def'];
const OPTIONS: EncodingOptions = {
  size: { width: 3, height: 2 },
  format: 'jpeg',
};

function addPhoto(storedRows: PixelRows, orientation: number) {
  const size = { width: storedRows[0].length, height: storedRows.length };
  addFile(SOURCE_PATH, createJpegBytes({ ...size, orientation }));
  native.images.storedRows = storedRows;
  native.images.uprightRows = UPRIGHT_ROWS;
}

test.each([
  [1, ['abc', 'def']],
  [2, ['cba', 'fed']],
  [3, ['fed', 'cba']],
  [4, ['def', 'abc']],
  [5, ['ad', 'be', 'cf']],
  [6, ['cf', 'be', 'ad']],
  [7, ['fc', 'eb', 'da']],
  [8, ['da', 'eb', 'fc']],
])(
  'turns a photo with EXIF orientation %d upright',
  async (orientation, storedRows) => {
    addPhoto(storedRows, orientation);

    await imageEncoder.encodeImage(SOURCE_PATH, OUTPUT_PATH, OPTIONS);

    expect(native.images.savedImages).toMatchObject([{ rows: UPRIGHT_ROWS }]);
  },
);

test('resizes to the given size', async () => {
  addPhoto(UPRIGHT_ROWS, 1);

  await imageEncoder.encodeImage(SOURCE_PATH, OUTPUT_PATH, {
    ...OPTIONS,
    size: { width: 2, height: 1 },
  });

  expect(native.images.savedImages).toMatchObject([{ rows: ['ab'] }]);
});

test.each([
  ['jpeg', { format: 'jpg', quality: 80 }],
  ['png', { format: 'png' }],
] as const)('saves %s as %j', async (format, expected) => {
  addPhoto(UPRIGHT_ROWS, 1);

  await imageEncoder.encodeImage(SOURCE_PATH, OUTPUT_PATH, {
    ...OPTIONS,
    format,
  });

  expect(native.images.savedImages).toMatchObject([
    { path: OUTPUT_PATH, ...expected },
  ]);
});
