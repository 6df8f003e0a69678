import { buf as computeCrc32 } from 'crc-32';
import { createDataView, hasTag } from '../bytes';
import {
  type Block,
  getEndOffset,
  JPEG_END_OF_IMAGE,
  JPEG_SIGNATURE,
  listJpegSegments,
  listPngChunks,
  listWebpChunks,
  PNG_SIGNATURE,
} from './imageBlocks';

export interface RasterStructure {
  format: 'jpeg' | 'png' | 'gif' | 'webp';
  hasTransparency: boolean;
}

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 4;
const GIF_EXTENSION = 0x21;
const GIF_IMAGE = 0x2c;
const GIF_TRAILER = 0x3b;
const GIF_GRAPHIC_CONTROL = 0xf9;

/** Decoders ignore a bad CRC in ancillary chunks, whose type starts in lower case. */
function isCorruptPngChunk({ type, bytes }: Block<string>): boolean {
  return (
    type < 'a' &&
    computeCrc32(bytes.subarray(4, -4)) !==
      createDataView(bytes).getInt32(bytes.length - 4)
  );
}

function readPng(bytes: Uint8Array): RasterStructure | null {
  const chunks = listPngChunks(bytes);
  const chunkTypes = chunks.map(chunk => chunk.type);
  const hasAlpha = (bytes[PNG_COLOR_TYPE_OFFSET] & PNG_ALPHA_FLAG) !== 0;
  return chunkTypes.includes('IDAT') && !chunks.some(isCorruptPngChunk)
    ? {
        format: 'png',
        hasTransparency: hasAlpha || chunkTypes.includes('tRNS'),
      }
    : null;
}

function readJpeg(bytes: Uint8Array): RasterStructure | null {
  const offset = getEndOffset(listJpegSegments(bytes));
  // Some cameras append their own data after the end marker.
  let endOffset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (endOffset > offset && bytes[endOffset - 1] !== 0xff) {
    endOffset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, endOffset - 1);
  }
  return endOffset > offset ? { format: 'jpeg', hasTransparency: false } : null;
}

function getGifPaletteSize(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0;
}

function readGif(bytes: Uint8Array): RasterStructure | null {
  const view = createDataView(bytes);
  let hasTransparency = false;
  let offset = 13 + getGifPaletteSize(bytes[10]);
  while (bytes[offset] !== GIF_TRAILER) {
    if (bytes[offset] === GIF_EXTENSION) {
      hasTransparency ||=
        bytes[offset + 1] === GIF_GRAPHIC_CONTROL &&
        (bytes[offset + 3] & 1) === 1;
      offset += 2;
    } else if (bytes[offset] === GIF_IMAGE) {
      offset += 11 + getGifPaletteSize(bytes[offset + 9]);
    } else {
      return null;
    }
    while (view.getUint8(offset) > 0) {
      offset += 1 + bytes[offset];
    }
    offset += 1;
  }
  return { format: 'gif', hasTransparency };
}

function readWebp(bytes: Uint8Array): RasterStructure | null {
  if (listWebpChunks(bytes).length === 0) {
    return null;
  }
  const hasTransparency =
    (hasTag(bytes, 12, 'VP8X') && (bytes[20] & 0x10) !== 0) ||
    (hasTag(bytes, 12, 'VP8L') && (bytes[24] & 0x10) !== 0);
  return { format: 'webp', hasTransparency };
}

/** Walks the blocks of a raster image. Returns null, or throws a RangeError, unless they are complete. */
export function readRasterStructure(bytes: Uint8Array): RasterStructure | null {
  if (hasTag(bytes, 0, JPEG_SIGNATURE)) {
    return readJpeg(bytes);
  }
  if (hasTag(bytes, 0, PNG_SIGNATURE)) {
    return readPng(bytes);
  }
  if (hasTag(bytes, 0, 'GIF8')) {
    return readGif(bytes);
  }
  return hasTag(bytes, 0, 'RIFF') && hasTag(bytes, 8, 'WEBP')
    ? readWebp(bytes)
    : null;
}
