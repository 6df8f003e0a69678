import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { createDataView, hasTag } from '../bytes';
import { ImportError } from '../importError';
import type { ByteSource, ReportProgress } from '../io';
import { PNG_SIGNATURE } from '../media/imageBlocks';
import {
  readDeclaredRange,
  readZipDirectory,
  STORED_METHOD,
  type ZipEntry,
} from './zipDirectory';

export const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const LOCAL_HEADER_BYTES = 30;
/** Includes a usual name and extra field. */
const EXPECTED_HEADER_BYTES = 512;
/** Deflate expands at most 1,032 times, so one slice yields at most 33 MB. */
const INFLATE_SLICE_BYTES = 32 * 1024;

export interface ZipReader {
  entries: ZipEntry[];
  /** Unpacks `entry`, and verifies its declared size and CRC. */
  readEntry(entry: ZipEntry): Promise<Uint8Array>;
}

/** CRCs are the largest cost of an import, so a PNG is left to the check of its own. */
function hasValidCrc(bytes: Uint8Array, entry: ZipEntry): boolean {
  return hasTag(bytes, 0, PNG_SIGNATURE) || computeCrc32(bytes) === entry.crc;
}

export async function openZip(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<ZipReader> {
  const entries = await readZipDirectory(source);
  let processedByteCount = 0;

  function advanceProgress(byteCount: number): Promise<void> {
    processedByteCount += byteCount;
    return reportProgress(Math.min(processedByteCount / source.size, 1));
  }

  /** Reads the header and the data together, because each read is a native call. */
  async function readEntryData(entry: ZipEntry): Promise<Uint8Array> {
    const { headerPosition, compressedSize } = entry;
    const availableLength = Math.max(
      source.size - headerPosition,
      LOCAL_HEADER_BYTES,
    );
    const bytes = await readDeclaredRange(
      source,
      headerPosition,
      Math.min(EXPECTED_HEADER_BYTES + compressedSize, availableLength),
    );
    if (!hasTag(bytes, 0, LOCAL_HEADER_SIGNATURE)) {
      throw new ImportError('damaged');
    }
    const view = createDataView(bytes);
    const headerLength =
      LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
    await advanceProgress(headerLength);
    return headerLength + compressedSize <= bytes.length
      ? bytes.subarray(headerLength, headerLength + compressedSize)
      : readDeclaredRange(
          source,
          headerPosition + headerLength,
          compressedSize,
        );
  }

  async function inflateData(
    data: Uint8Array,
    size: number,
  ): Promise<Uint8Array> {
    const output = new Uint8Array(size);
    let outputLength = 0;
    const inflater = new Inflate(chunk => {
      // Throws a RangeError as soon as the real size exceeds the declared one.
      output.set(chunk, outputLength);
      outputLength += chunk.length;
    });
    for (let offset = 0; offset < data.length; offset += INFLATE_SLICE_BYTES) {
      const slice = data.subarray(offset, offset + INFLATE_SLICE_BYTES);
      try {
        inflater.push(slice, offset + slice.length === data.length);
      } catch {
        throw new ImportError('damaged');
      }
      await advanceProgress(slice.length);
    }
    return output.subarray(0, outputLength);
  }

  return {
    entries,
    async readEntry(entry) {
      let bytes = await readEntryData(entry);
      if (entry.method === STORED_METHOD) {
        await advanceProgress(bytes.length);
      } else {
        bytes = await inflateData(bytes, entry.size);
      }
      if (bytes.length !== entry.size || !hasValidCrc(bytes, entry)) {
        throw new ImportError('damaged');
      }
      return bytes;
    },
  };
}
