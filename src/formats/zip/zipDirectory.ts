import { createDataView, hasTag } from '../bytes';
import { ImportError } from '../importError';
import type { ByteSource } from '../io';
import {
  BYTES_PER_MEGABYTE,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_ARCHIVE_ENTRY_MEGABYTES,
  MAX_ARCHIVE_MEGABYTES,
} from '../limits';
import { decodeUtf8Lossy } from '../utf8';

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerPosition: number;
}

export const STORED_METHOD = 0;

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 'PK\x06\x07';
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
/** Stands for a value that is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ENTRY_SIGNATURE = 'PK\x01\x02';
const ENTRY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = MAX_ARCHIVE_ENTRY_COUNT * 512;

/** Reads a range that the archive declares, and so may lie outside it. */
export async function readDeclaredRange(
  source: ByteSource,
  position: number,
  length: number,
): Promise<Uint8Array> {
  if (position + length > source.size) {
    throw new ImportError('damaged');
  }
  return length === 0 ? new Uint8Array() : source.read(position, length);
}

function getUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

async function locateDirectory(source: ByteSource) {
  const tailLength = Math.min(
    source.size,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await source.read(source.size - tailLength, tailLength);
  let offset = tail.length - END_RECORD_BYTES;
  while (offset >= 0 && !hasTag(tail, offset, END_RECORD_SIGNATURE)) {
    offset -= 1;
  }
  if (offset < 0) {
    throw new ImportError('damaged');
  }
  const view = createDataView(tail);
  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (
    locatorOffset < 0 ||
    !hasTag(tail, locatorOffset, ZIP64_LOCATOR_SIGNATURE)
  ) {
    return {
      entryCount: view.getUint16(offset + 10, true),
      length: view.getUint32(offset + 12, true),
      position: view.getUint32(offset + 16, true),
    };
  }
  const recordPosition = getUint64(view, locatorOffset + 8);
  const record = createDataView(
    await readDeclaredRange(source, recordPosition, ZIP64_END_RECORD_BYTES),
  );
  return {
    entryCount: getUint64(record, 32),
    length: getUint64(record, 40),
    position: getUint64(record, 48),
  };
}

function applyZip64Fields(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const keys = (['size', 'compressedSize', 'headerPosition'] as const).filter(
    key => entry[key] === ZIP64_MARKER,
  );
  if (keys.length === 0) {
    return entry;
  }
  const view = createDataView(extraFields);
  let offset = 0;
  while (view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  const values = keys.map((key, index) => [
    key,
    getUint64(view, offset + 4 + 8 * index),
  ]);
  return { ...entry, ...Object.fromEntries(values) };
}

/** Returns null unless `directory` is exactly `entryCount` records. */
function parseEntries(
  directory: Uint8Array,
  entryCount: number,
): ZipEntry[] | null {
  const view = createDataView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  try {
    while (
      entries.length < entryCount &&
      hasTag(directory, offset, ENTRY_SIGNATURE)
    ) {
      const nameOffset = offset + ENTRY_HEADER_BYTES;
      const extraOffset = nameOffset + view.getUint16(offset + 28, true);
      const commentOffset = extraOffset + view.getUint16(offset + 30, true);
      const entry = {
        name: decodeUtf8Lossy(directory.subarray(nameOffset, extraOffset)),
        method: view.getUint16(offset + 10, true),
        crc: view.getInt32(offset + 16, true),
        compressedSize: view.getUint32(offset + 20, true),
        size: view.getUint32(offset + 24, true),
        headerPosition: view.getUint32(offset + 42, true),
      };
      entries.push(
        applyZip64Fields(entry, directory.subarray(extraOffset, commentOffset)),
      );
      offset = commentOffset + view.getUint16(offset + 32, true);
    }
  } catch {
    return null;
  }
  return entries.length === entryCount && offset === directory.length
    ? entries
    : null;
}

function checkUnpackedSize(entries: readonly ZipEntry[]): void {
  const sizesInMegabytes = entries.map(
    entry => Math.max(entry.size, entry.compressedSize) / BYTES_PER_MEGABYTE,
  );
  if (
    sizesInMegabytes.reduce((sum, size) => sum + size, 0) >
    MAX_ARCHIVE_MEGABYTES
  ) {
    throw new ImportError('archiveTooLarge', { limit: MAX_ARCHIVE_MEGABYTES });
  }
  if (sizesInMegabytes.some(size => size > MAX_ARCHIVE_ENTRY_MEGABYTES)) {
    throw new ImportError('itemTooLarge', {
      limit: MAX_ARCHIVE_ENTRY_MEGABYTES,
    });
  }
}

/**
 * Lists the entries from the central directory and checks the limits, without
 * unpacking any. fflate reads a directory only with the whole archive in memory.
 */
export async function readZipDirectory(
  source: ByteSource,
): Promise<ZipEntry[]> {
  const { entryCount, position, length } = await locateDirectory(source);
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ImportError('tooManyEntries', { limit: MAX_ARCHIVE_ENTRY_COUNT });
  }
  const entries =
    length <= MAX_DIRECTORY_BYTES &&
    parseEntries(await readDeclaredRange(source, position, length), entryCount);
  if (!entries) {
    throw new ImportError('damaged');
  }
  checkUnpackedSize(entries);
  return entries;
}
