import { unzlibSync } from 'fflate';
import { concatBytes, createDataView } from '../bytes';
import { listPngChunks } from './imageBlocks';

const HEADER_OFFSETS = {
  width: 16,
  bitDepth: 24,
  colorType: 25,
  interlace: 28,
};
/** Grey with alpha, and RGB with alpha. */
const CHANNEL_COUNTS: Partial<Record<number, number>> = { 4: 2, 6: 4 };
const FILTERS = { sub: 1, up: 2, average: 3, paeth: 4 };
const OPAQUE = 255;

function listChunkData(bytes: Uint8Array, type: string): Uint8Array[] {
  return listPngChunks(bytes)
    .filter(chunk => chunk.type === type)
    .map(chunk => chunk.bytes.subarray(8, -4));
}

/** Returns the value that `filter` stores for an opaque sample whose neighbours are opaque or absent. */
function getFilteredAlpha(filter: number, x: number, y: number): number {
  const left = x > 0 ? OPAQUE : 0;
  const above = y > 0 ? OPAQUE : 0;
  switch (filter) {
    case FILTERS.sub:
      return OPAQUE - left;
    case FILTERS.up:
      return OPAQUE - above;
    case FILTERS.average:
      return OPAQUE - Math.floor((left + above) / 2);
    case FILTERS.paeth:
      return OPAQUE - Math.max(left, above);
    default:
      return OPAQUE;
  }
}

/**
 * Returns true when every pixel of a valid PNG is known to be opaque. Filters
 * work on each channel separately, so alpha is checked without undoing them.
 */
export function isOpaquePng(bytes: Uint8Array): boolean {
  const channelCount = CHANNEL_COUNTS[bytes[HEADER_OFFSETS.colorType]];
  if (channelCount === undefined) {
    return listChunkData(bytes, 'tRNS').length === 0;
  }
  if (bytes[HEADER_OFFSETS.interlace] !== 0) {
    return false;
  }
  const width = createDataView(bytes).getUint32(HEADER_OFFSETS.width);
  const sampleLength = bytes[HEADER_OFFSETS.bitDepth] / 8;
  const pixelLength = channelCount * sampleLength;
  const rowLength = 1 + width * pixelLength;
  const rows = unzlibSync(concatBytes(listChunkData(bytes, 'IDAT')));

  for (let y = 0; y * rowLength < rows.length; y += 1) {
    const filter = rows[y * rowLength];
    const firstAlphaOffset = y * rowLength + 1 + pixelLength - sampleLength;
    const firstAlpha = getFilteredAlpha(filter, 0, y);
    const laterAlpha = getFilteredAlpha(filter, 1, y);
    for (let x = 0; x < width; x += 1) {
      const expectedAlpha = x === 0 ? firstAlpha : laterAlpha;
      if (rows[firstAlphaOffset + x * pixelLength] !== expectedAlpha) {
        return false;
      }
    }
  }
  return true;
}
