import { strFromU8, strToU8 } from 'fflate';
import { concatBytes, createDataView, hasTag } from '../bytes';
import {
  type Block,
  getEndOffset,
  JPEG_END_OF_IMAGE,
  JPEG_SIGNATURE,
  listJpegSegments,
  listPngChunks,
  listWebpChunks,
  PNG_SIGNATURE,
  WEBP_HEADER_BYTES,
} from './imageBlocks';
import type { ImageInfo } from './inspectMedia';

const LOCATION_SIGNATURES = [
  // The EXIF tag and type of the GPS directory, in both byte orders.
  '\x88\x25\0\x04',
  '\x25\x88\x04\0',
  'GPSLatitude',
  // ImageMagick compresses EXIF and XMP in a PNG, so the content is unknown.
  'Raw profile type',
];

const JPEG_MARKERS = { app1: 0xe1, app2: 0xe2, app13: 0xed, comment: 0xfe };
const PNG_METADATA_TYPES = ['eXIf', 'tEXt', 'iTXt', 'zTXt'];
const WEBP_METADATA_TYPES = ['EXIF', 'XMP '];
const WEBP_FLAGS_OFFSET = 20;
const WEBP_METADATA_FLAGS = 0x0c;

/** Returns the blocks that are not metadata, or null when the metadata has no location. */
function dropMetadata<Type>(
  blocks: Block<Type>[],
  isMetadata: (block: Block<Type>) => boolean,
): Uint8Array[] | null {
  const hasLocation = blocks.filter(isMetadata).some(block => {
    const latin1Text = strFromU8(block.bytes, true);
    return LOCATION_SIGNATURES.some(text => latin1Text.includes(text));
  });
  return hasLocation
    ? blocks.filter(block => !isMetadata(block)).map(block => block.bytes)
    : null;
}

/** APP2 holds either the colour profile, which stays, or the index of appended pictures. */
function isJpegMetadata({ type, bytes }: Block<number>): boolean {
  return type === JPEG_MARKERS.app2
    ? hasTag(bytes, 4, 'MPF')
    : Object.values(JPEG_MARKERS).includes(type);
}

/** Returns an EXIF segment whose only entry is `orientation`. */
function createOrientationSegment(orientation: number): Uint8Array {
  const header = '\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01';
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  return strToU8(`${header}${entry}\0\0\0\0`, true);
}

function findJpegEnd(bytes: Uint8Array, scanOffset: number): number {
  let offset = bytes.indexOf(JPEG_END_OF_IMAGE, scanOffset);
  while (offset !== -1 && bytes[offset - 1] !== 0xff) {
    offset = bytes.indexOf(JPEG_END_OF_IMAGE, offset + 1);
  }
  return offset + 1;
}

/** Also drops the pictures and videos that phones append, which repeat the location. */
function rewriteJpeg(bytes: Uint8Array, orientation: number) {
  const segments = listJpegSegments(bytes);
  const keptSegments = dropMetadata(segments, isJpegMetadata);
  const scanOffset = getEndOffset(segments);
  return (
    keptSegments &&
    concatBytes([
      bytes.subarray(0, JPEG_SIGNATURE.length),
      createOrientationSegment(orientation),
      ...keptSegments,
      bytes.subarray(scanOffset, findJpegEnd(bytes, scanOffset)),
    ])
  );
}

function rewritePng(bytes: Uint8Array) {
  const keptChunks = dropMetadata(listPngChunks(bytes), ({ type }) =>
    PNG_METADATA_TYPES.includes(type),
  );
  return (
    keptChunks &&
    concatBytes([bytes.subarray(0, PNG_SIGNATURE.length), ...keptChunks])
  );
}

function rewriteWebp(bytes: Uint8Array) {
  const keptChunks = dropMetadata(listWebpChunks(bytes), ({ type }) =>
    WEBP_METADATA_TYPES.includes(type),
  );
  if (!keptChunks) {
    return null;
  }
  const file = concatBytes([
    bytes.subarray(0, WEBP_HEADER_BYTES),
    ...keptChunks,
  ]);
  createDataView(file).setUint32(4, file.length - 8, true);
  if (hasTag(file, WEBP_HEADER_BYTES, 'VP8X')) {
    file[WEBP_FLAGS_OFFSET] &= ~WEBP_METADATA_FLAGS;
  }
  return file;
}

/**
 * Returns a geotagged picture without its metadata, with the same pixels and
 * orientation. Returns `bytes` itself for any other picture.
 */
export function removeLocation(
  bytes: Uint8Array,
  { format, orientation }: ImageInfo,
): Uint8Array {
  switch (format) {
    case 'jpeg':
      return rewriteJpeg(bytes, orientation) ?? bytes;
    case 'png':
      return rewritePng(bytes) ?? bytes;
    case 'webp':
      return rewriteWebp(bytes) ?? bytes;
    default:
      return bytes;
  }
}
