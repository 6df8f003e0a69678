import fc from 'fast-check';
import { importImage } from '../../src/services/imageImport';
import type { ImageSourceResult } from '../../src/services/imageSources';
import { createServices } from '../../src/services/services';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { createPngFile } from '../../test-utils/pngFile';
import { createJpegBytes } from '../../test-utils/mediaBytes';

const SMALL_SIZE = { width: 4, height: 3 };
const PHOTO = createJpegBytes({ width: 4032, height: 3024 });
const UNREADABLE = { status: 'failed', reason: 'unreadable' };

function setUpImport(source: Uint8Array | ImageSourceResult) {
  const fakes = createFakeServices();
  fakes.imageSources.result =
    'status' in source ? source : { status: 'read', bytes: source };
  return {
    ...fakes,
    runImport: () => importImage(createServices(fakes), 'photos'),
  };
}

test('a large photo becomes a JPEG draft of 1024 px', async () => {
  const { runImport, imageEncoder } = setUpImport(PHOTO);
  const size = { width: 1024, height: 768 };

  expect(await runImport()).toEqual({
    status: 'imported',
    image: {
      path: expect.stringMatching(/^\/cache\/sayso\/.*\.jpg$/),
      ...size,
    },
  });
  expect(imageEncoder.requests).toEqual([{ size, format: 'jpeg' }]);
});

test('a small JPEG is re-encoded at its own size, which drops location data', async () => {
  const { runImport, imageEncoder } = setUpImport(createJpegBytes(SMALL_SIZE));

  await runImport();

  expect(imageEncoder.requests).toEqual([{ size: SMALL_SIZE, format: 'jpeg' }]);
});

test('a rotated photo has the size at which it is displayed', async () => {
  const { runImport } = setUpImport(
    createJpegBytes({ width: 4032, height: 3024, orientation: 6 }),
  );

  expect(await runImport()).toMatchObject({
    image: { width: 768, height: 1024 },
  });
});

test.each([
  {
    name: 'a transparent pixel',
    getAlpha: (x: number) => (x === 2 ? 0 : 255),
    extension: 'png',
  },
  { name: 'an unused alpha channel', getAlpha: () => 255, extension: 'jpg' },
  { name: 'no alpha channel', getAlpha: undefined, extension: 'jpg' },
])(
  'a PNG with $name is stored as .$extension',
  async ({ getAlpha, extension }) => {
    const { runImport } = setUpImport(
      createPngFile({ ...SMALL_SIZE, getAlpha }),
    );

    expect(await runImport()).toMatchObject({
      image: { path: expect.stringMatching(`\\.${extension}$`) },
    });
  },
);

test('the original is not left in the cache', async () => {
  const { runImport, fileSystem } = setUpImport(PHOTO);

  await runImport();

  expect([...fileSystem.files.keys()]).toEqual([
    expect.stringMatching(/image\.jpg$/),
  ]);
});

test.each<ImageSourceResult>([
  { status: 'cancelled' },
  { status: 'failed', reason: 'permissionDenied' },
  { status: 'failed', reason: 'noCamera' },
  { status: 'failed', reason: 'emptyClipboard' },
])('the source result %j is passed on', async result => {
  expect(await setUpImport(result).runImport()).toEqual(result);
});

test('a source that rejects is unreadable', async () => {
  const { runImport, imageSources } = setUpImport(PHOTO);
  jest
    .spyOn(imageSources, 'photos')
    .mockRejectedValue(new Error('No activity'));

  expect(await runImport()).toEqual(UNREADABLE);
});

test('a truncated image is unreadable', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(PHOTO.length - 1), async length => {
      const { runImport } = setUpImport(PHOTO.slice(0, length));
      expect(await runImport()).toEqual(UNREADABLE);
    }),
  );
});

test('an SVG is unreadable', async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"></svg>';

  expect(await setUpImport(Buffer.from(svg)).runImport()).toEqual(UNREADABLE);
});

test('an image that the encoder cannot decode is unreadable and leaves no file', async () => {
  const { runImport, imageEncoder, fileSystem } = setUpImport(PHOTO);
  jest
    .spyOn(imageEncoder, 'encodeImage')
    .mockRejectedValue(new Error('Bad data'));

  expect(await runImport()).toEqual(UNREADABLE);
  expect(fileSystem.files.size).toBe(0);
});

test.each([0, 1])(
  'a disk that is full after %d writes is a failed write',
  async successCount => {
    const { runImport, writeFaults } = setUpImport(PHOTO);
    writeFaults.failFrom(successCount);

    expect(await runImport()).toEqual({
      status: 'failed',
      reason: 'writeFailed',
    });
  },
);
