import { zipSync } from 'fflate';
import { openZip } from '../../src/formats/zip/zipReader';
import { createZipWriter } from '../../src/formats/zip/zipWriter';
import { createNoise, joinBytes } from '../../test-utils/mediaBytes';

const MEGABYTE = 2 ** 20;
const END_RECORD_BYTES = 22;
/** Offsets in a central directory record. */
const CRC_OFFSET = 16;
const SIZE_OFFSET = 24;

const content = createNoise(100_000, 1);

function openBytes(bytes: Uint8Array) {
  const read = async (position: number, length: number) =>
    bytes.subarray(position, position + length);
  return openZip({ size: bytes.length, read }, async () => {});
}

async function readFirstEntry(bytes: Uint8Array): Promise<Uint8Array> {
  const zip = await openBytes(bytes);
  return zip.readEntry(zip.entries[0]);
}

/** Returns a zip of `entryCount` copies of `bytes` whose directory declares `value` at `fieldOffset`. */
function createPatchedZip(
  bytes: Uint8Array,
  fieldOffset: number,
  value: number,
  entryCount = 1,
) {
  const names = Array.from(
    { length: entryCount },
    (_, index) => `entry${index}`,
  );
  const zip = Buffer.from(
    zipSync(Object.fromEntries(names.map(name => [name, bytes]))),
  );
  names.forEach(name =>
    zip.writeUInt32LE(value, zip.lastIndexOf(`${name}PK`) - 46 + fieldOffset),
  );
  return zip;
}

/** Moves the position of the only entry, and of the directory, into Zip64 records. */
function convertToZip64(bytes: Uint8Array): Uint8Array {
  const zip = Buffer.from(bytes.subarray(0, -END_RECORD_BYTES));
  const directoryPosition = zip.lastIndexOf('PK\x01\x02');
  const extraField = joinBytes([1, 0, 8, 0], new Uint8Array(8));
  zip.writeUInt16LE(extraField.length, directoryPosition + 30);
  zip.writeUInt32LE(0xffffffff, directoryPosition + 42);
  const recordPosition = zip.length + extraField.length;
  const record = Buffer.from(
    joinBytes(
      'PK\x06\x06',
      new Uint8Array(52),
      'PK\x06\x07',
      new Uint8Array(16),
    ),
  );
  record.writeUInt32LE(1, 32);
  record.writeUInt32LE(recordPosition - directoryPosition, 40);
  record.writeUInt32LE(directoryPosition, 48);
  record.writeUInt32LE(recordPosition, 64);
  return joinBytes(
    zip,
    extraField,
    record,
    'PK\x05\x06',
    new Uint8Array(16).fill(0xff),
    [0, 0],
  );
}

test.each([
  ['a stored entry', zipSync({ a: content }, { level: 0 })],
  ['a deflated entry', zipSync({ a: content })],
  [
    'an archive with a comment',
    joinBytes(zipSync({ a: content }).subarray(0, -2), [2, 0], 'hi'),
  ],
  ['an entry with a long name', zipSync({ ['a'.repeat(600)]: content })],
  ['a Zip64 archive', convertToZip64(zipSync({ a: content }))],
])('reads %s', async (_, bytes) => {
  expect(Buffer.compare(await readFirstEntry(bytes), content)).toBe(0);
});

test.each([
  ['a wrong CRC', createPatchedZip(content, CRC_OFFSET, 1)],
  [
    'less content than it declares',
    createPatchedZip(content, SIZE_OFFSET, 200_000),
  ],
  [
    'more content than it declares',
    createPatchedZip(new Uint8Array(MEGABYTE), SIZE_OFFSET, 100),
  ],
])('refuses an entry with %s', async (_, bytes) => {
  await expect(readFirstEntry(bytes)).rejects.toMatchObject({
    reason: 'damaged',
  });
});

describe('before unpacking, refuses', () => {
  test('an entry above 50 MB', async () => {
    const bytes = createPatchedZip(
      Uint8Array.of(1),
      SIZE_OFFSET,
      50 * MEGABYTE + 1,
    );

    await expect(openBytes(bytes)).rejects.toMatchObject({
      reason: 'itemTooLarge',
      limit: 50,
    });
  });

  test('more than 2,000 MB in all', async () => {
    const bytes = createPatchedZip(
      Uint8Array.of(1),
      SIZE_OFFSET,
      50 * MEGABYTE,
      41,
    );

    await expect(openBytes(bytes)).rejects.toMatchObject({
      reason: 'archiveTooLarge',
      limit: 2000,
    });
  });

  test('more than 60,000 entries', async () => {
    const bytes = Buffer.from(zipSync({ a: Uint8Array.of(1) }));
    bytes.writeUInt16LE(60_001, bytes.length - END_RECORD_BYTES + 10);

    await expect(openBytes(bytes)).rejects.toMatchObject({
      reason: 'tooManyEntries',
      limit: 60_000,
    });
  });
});

test('the writer refuses an archive that the reader would refuse', async () => {
  const writer = createZipWriter(async () => {});
  for (let index = 0; index < 60_000; index++) {
    await writer.addEntry('a', Uint8Array.of(1));
  }

  await expect(writer.addEntry('a', Uint8Array.of(1))).rejects.toThrow(
    'entryCount 60001',
  );
});
