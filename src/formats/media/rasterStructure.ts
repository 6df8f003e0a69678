import { buf as computeCrc32 } from 'crc-32';
import { createDataView, hasTag, readTag } from '../bytes';

export interface RasterStructure {
  format: 'jpeg' | 'png' | 'gif' | 'webp';
  hasTransparency: boolean;
}

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 4;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const GIF_EXTENSION = 0x21;
const GIF_IMAGE = 0x2c;
const GIF_TRAILER = 0x3b;
const GIF_GRAPHIC_CONTROL = 0xf9;

function readPng(bytes: Uint8Array): RasterStructure | null {
  const view = createDataView(bytes);
  const chunkTypes = new Set<string>();
  let offset = PNG_SIGNATURE.length;
  while (!chunkTypes.has('IEND')) {
    const crcOffset = offset + 8 + view.getUint32(offset);
    const type = readTag(bytes, offset + 4, 4);
    const expectedCrc = view.getInt32(crcOffset);
    // Decoders ignore a bad CRC in ancillary chunks, whose type starts in lower case.
    if (
      type < 'a' &&
      computeCrc32(bytes.subarray(offset + 4, crcOffset)) !== expectedCrc
    ) {
      return null;
    }
    chunkTypes.add(type);
    offset = crcOffset + 4;
  }
  const hasAlpha = (bytes[PNG_COLOR_TYPE_OFFSET] & PNG_ALPHA_FLAG) !== 0;
  return chunkTypes.has('IDAT')
    ? { format: 'png', hasTransparency: hasAlpha || chunkTypes.has('tRNS') }
    : null;
}

function readJpeg(bytes: Uint8Array): RasterStructure | null {
  const view = createDataView(bytes);
  let offset = 2;
  while (view.getUint8(offset + 1) !== JPEG_START_OF_SCAN) {
    if (bytes[offset] !== 0xff) {
      return null;
    }
    const isFillByte = bytes[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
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
  if (8 + createDataView(bytes).getUint32(4, true) > bytes.length) {
    return null;
  }
  const hasTransparency =
    (hasTag(bytes, 12, 'VP8X') && (bytes[20] & 0x10) !== 0) ||
    (hasTag(bytes, 12, 'VP8L') && (bytes[24] & 0x10) !== 0);
  return { format: 'webp', hasTransparency };
}

/** Walks the blocks of a raster image. Returns null, or throws a RangeError, unless they are complete. */
export function readRasterStructure(bytes: Uint8Array): RasterStructure | null {
  if (hasTag(bytes, 0, '\xff\xd8\xff')) {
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
