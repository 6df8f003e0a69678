import '../../test-utils/libraries/mockLibraries';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { fileSystem } from '../../src/services/device/fileSystem';

const DIRECTORY = `${fileSystem.cacheDirectory}/new-directory`;
const PATH = `${DIRECTORY}/file.bin`;
const BYTES = Uint8Array.of(0, 127, 128, 255);

test('reads back any bytes that were written', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async bytes => {
      await fileSystem.writeBytes(PATH, bytes);
      expect(await fileSystem.readBytes(PATH)).toEqual(bytes);
    }),
  );
});

test('reports the size in bytes', async () => {
  await fileSystem.writeBytes(PATH, BYTES);

  expect(await fileSystem.getSize(PATH)).toBe(4);
});

test.each([
  { position: 1, length: 2, expected: [127, 128] },
  { position: 1, length: 0, expected: [] },
  { position: 4, length: 0, expected: [] },
])(
  'reads $length bytes from position $position',
  async ({ expected, ...range }) => {
    await fileSystem.writeBytes(PATH, BYTES);

    expect([...(await fileSystem.readBytes(PATH, range))]).toEqual(expected);
  },
);

test('appends to a file that it creates', async () => {
  await fileSystem.appendBytes(PATH, BYTES.subarray(0, 1));
  await fileSystem.appendBytes(PATH, BYTES.subarray(1));

  expect(await fileSystem.readBytes(PATH)).toEqual(BYTES);
});

test('copies into a directory that does not exist yet', async () => {
  const outputPath = `${fileSystem.mediaDirectory}/copy.bin`;
  await fileSystem.writeBytes(PATH, BYTES);

  await fileSystem.copyFile(PATH, outputPath);

  expect(await fileSystem.readBytes(outputPath)).toEqual(BYTES);
});

test('lists only direct children', async () => {
  await fileSystem.writeBytes(PATH, BYTES);

  expect(await fileSystem.listEntryNames(fileSystem.cacheDirectory)).toEqual([
    'new-directory',
  ]);
});

test('lists nothing for an absent directory', async () => {
  expect(await fileSystem.listEntryNames(DIRECTORY)).toEqual([]);
});

test('removes a directory tree', async () => {
  await fileSystem.writeBytes(PATH, BYTES);

  await fileSystem.remove(DIRECTORY);

  await expect(fileSystem.readBytes(PATH)).rejects.toThrow('ENOENT');
});

test('accepts the removal of an absent path', async () => {
  await expect(fileSystem.remove(PATH)).resolves.toBeUndefined();
});

test('escapes a path in its URI', () => {
  const path = '/app/Goûter #1 100%?.jpg';

  expect(fileURLToPath(fileSystem.getUri(path))).toBe(path);
});
