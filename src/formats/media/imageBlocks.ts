import { createDataView, readTag } from '../bytes';

/** A PNG chunk, WebP chunk or JPEG segment. */
export interface Block<Type> {
  type: Type;
  /** The whole block, with its header. */
  bytes: Uint8Array;
  /** The offset in the file of what follows the block. */
  endOffset: number;
}

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
export const JPEG_SIGNATURE = '\xff\xd8';
export const JPEG_END_OF_IMAGE = 0xd9;
export const WEBP_HEADER_BYTES = 12;
const JPEG_START_OF_SCAN = 0xda;

function readBlock<Type>(
  bytes: Uint8Array,
  type: Type,
  offset: number,
  length: number,
): Block<Type> {
  const endOffset = offset + length;
  if (endOffset > bytes.length) {
    throw new RangeError(
      `Block endOffset ${endOffset} exceeds file length ${bytes.length}`,
    );
  }
  return { type, bytes: bytes.subarray(offset, endOffset), endOffset };
}

/** Lists the chunks up to and including IEND. Throws a RangeError when one is cut short. */
export function listPngChunks(bytes: Uint8Array): Block<string>[] {
  const view = createDataView(bytes);
  const chunks: Block<string>[] = [];
  let offset = PNG_SIGNATURE.length;
  while (chunks.at(-1)?.type !== 'IEND') {
    const type = readTag(bytes, offset + 4, 4);
    const chunk = readBlock(bytes, type, offset, 12 + view.getUint32(offset));
    chunks.push(chunk);
    offset = chunk.endOffset;
  }
  return chunks;
}

/** Throws a RangeError when a chunk is cut short. */
export function listWebpChunks(bytes: Uint8Array): Block<string>[] {
  const view = createDataView(bytes);
  const endOffset = 8 + view.getUint32(4, true);
  const chunks: Block<string>[] = [];
  let offset = WEBP_HEADER_BYTES;
  while (offset < endOffset) {
    const size = view.getUint32(offset + 4, true);
    // Chunks are padded to an even length, which some encoders omit for the last.
    const length = Math.min(8 + size + (size % 2), endOffset - offset);
    chunks.push(readBlock(bytes, readTag(bytes, offset, 4), offset, length));
    offset += length;
  }
  return chunks;
}

/**
 * Lists the segments, by marker, up to and including the header of the first
 * scan. Throws a RangeError when one is cut short or has no marker.
 */
export function listJpegSegments(bytes: Uint8Array): Block<number>[] {
  const view = createDataView(bytes);
  const segments: Block<number>[] = [];
  let offset = JPEG_SIGNATURE.length;
  while (segments.at(-1)?.type !== JPEG_START_OF_SCAN) {
    if (bytes[offset] !== 0xff) {
      throw new RangeError(`No JPEG marker at offset ${offset}`);
    }
    const marker = bytes[offset + 1];
    const isFillByte = marker === 0xff;
    const length = isFillByte ? 1 : 2 + view.getUint16(offset + 2);
    if (!isFillByte) {
      segments.push(readBlock(bytes, marker, offset, length));
    }
    offset += length;
  }
  return segments;
}

export function getEndOffset(blocks: readonly Block<unknown>[]): number {
  return blocks[blocks.length - 1].endOffset;
}
