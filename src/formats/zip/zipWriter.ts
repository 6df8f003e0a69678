import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import {
  BYTES_PER_MEGABYTE,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_ARCHIVE_MEGABYTES,
} from '../limits';
import { STORED_METHOD } from './zipDirectory';

/** Fixed, because a zip cannot hold the date of a device whose clock is unset. */
const ENTRY_DATE = '2020-01-01T12:00:00Z';

/** Stores entries without compression: pictures and recordings are compressed already. */
export function createZipWriter(write: (bytes: Uint8Array) => Promise<void>) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  let entryCount = 0;
  let byteCount = 0;

  async function writePendingChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await write(chunk);
    }
  }

  return {
    async addEntry(name: string, bytes: Uint8Array): Promise<void> {
      entryCount += 1;
      byteCount += bytes.length;
      if (
        entryCount > MAX_ARCHIVE_ENTRY_COUNT ||
        byteCount > MAX_ARCHIVE_MEGABYTES * BYTES_PER_MEGABYTE
      ) {
        throw new RangeError(
          `Archive limit exceeded: entryCount ${entryCount}, byteCount ${byteCount}`,
        );
      }
      // ZipPassThrough would do the same with a slower CRC routine.
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: computeCrc32(bytes),
        compression: STORED_METHOD,
        mtime: ENTRY_DATE,
      };
      zip.add(entry);
      entry.ondata?.(null, new Uint8Array(bytes), true);
      await writePendingChunks();
    },
    async close(): Promise<void> {
      zip.end();
      await writePendingChunks();
    },
  };
}
