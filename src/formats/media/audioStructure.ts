import { createDataView, hasTag, readTag } from '../bytes';

export type AudioFormat = 'm4a' | 'aac' | 'mp3' | 'wav' | 'ogg' | 'webm';

const EBML_SIGNATURE = '\x1a\x45\xdf\xa3';
const WEBM_SEGMENT_ID = '\x18\x53\x80\x67';
const WEBM_CLUSTER_ID = '\x1f\x43\xb6\x75';
/** Written by encoders that cannot seek back to fill in the size. */
const WAV_UNKNOWN_SIZE = 0xffffffff;

const MPEG1_KILOBIT_RATES = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KILOBIT_RATES = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];

function isCompleteMp4(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  const boxTypes = new Set<string>();
  let offset = 0;
  while (offset + 8 <= bytes.length) {
    // Size 0 extends to the end of the file, and size 1 announces a 64-bit size.
    let size = view.getUint32(offset) || bytes.length - offset;
    if (size === 1) {
      size = view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12);
    }
    if (size < 8) {
      return false;
    }
    boxTypes.add(readTag(bytes, offset + 4, 4));
    offset += size;
  }
  return offset <= bytes.length && boxTypes.has('moov') && boxTypes.has('mdat');
}

function isCompleteWav(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let hasFormatChunk = false;
  let offset = 12;
  while (!hasTag(bytes, offset, 'data')) {
    hasFormatChunk ||= hasTag(bytes, offset, 'fmt ');
    const size = view.getUint32(offset + 4, true);
    offset += 8 + size + (size % 2);
  }
  const dataSize = view.getUint32(offset + 4, true);
  return (
    hasFormatChunk &&
    (dataSize === WAV_UNKNOWN_SIZE || offset + 8 + dataSize <= bytes.length)
  );
}

function isCompleteOgg(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let pageCount = 0;
  let offset = 0;
  while (hasTag(bytes, offset, 'OggS')) {
    const bodyOffset = offset + 27 + view.getUint8(offset + 26);
    offset = bytes
      .subarray(offset + 27, bodyOffset)
      .reduce((end, segmentSize) => end + segmentSize, bodyOffset);
    pageCount += 1;
  }
  // The first two pages hold only headers.
  return offset === bytes.length && pageCount > 2;
}

function isCompleteWebm(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  const getIntegerLength = (at: number) => Math.clz32(view.getUint8(at)) - 23;
  let hasCluster = false;
  let offset = 0;
  while (offset < bytes.length) {
    const id = readTag(bytes, offset, getIntegerLength(offset));
    const sizeOffset = offset + id.length;
    const sizeLength = getIntegerLength(sizeOffset);
    const firstByteMask = 0xff >> sizeLength;
    let size = bytes[sizeOffset] & firstByteMask;
    let isSizeUnknown = size === firstByteMask;
    for (let index = 1; index < sizeLength; index++) {
      size = size * 256 + view.getUint8(sizeOffset + index);
      isSizeUnknown &&= bytes[sizeOffset + index] === 0xff;
    }
    offset = sizeOffset + sizeLength;
    if (!isSizeUnknown && offset + size > bytes.length) {
      return false;
    }
    hasCluster ||= id === WEBM_CLUSTER_ID;
    // A live recording leaves the size of both containers unknown, so their children are walked.
    if (id !== WEBM_SEGMENT_ID && id !== WEBM_CLUSTER_ID) {
      offset += size;
    }
  }
  return hasCluster;
}

/** Returns 0 or NaN unless an MPEG layer III frame starts at `offset`. */
function getMp3FrameSize(bytes: Uint8Array, offset: number): number {
  if (bytes[offset] !== 0xff || (bytes[offset + 1] & 0xe6) !== 0xe2) {
    return 0;
  }
  const version = (bytes[offset + 1] >> 3) & 3;
  const flags = bytes[offset + 2];
  const kilobitRates =
    version === 3 ? MPEG1_KILOBIT_RATES : MPEG2_KILOBIT_RATES;
  // MPEG-2 halves both the sample rate and the frame; MPEG-2.5 halves the rate again.
  const bytesPerKilobit = version === 0 ? 288_000 : 144_000;
  const sampleRate = MPEG1_SAMPLE_RATES[(flags >> 2) & 3];
  const padding = (flags >> 1) & 1;
  return (
    Math.floor((bytesPerKilobit * kilobitRates[flags >> 4]) / sampleRate) +
    padding
  );
}

/** Returns 0 unless an ADTS frame starts at `offset`. */
function getAacFrameSize(bytes: Uint8Array, offset: number): number {
  return bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0
    ? ((bytes[offset + 3] & 3) << 11) |
        (bytes[offset + 4] << 3) |
        (bytes[offset + 5] >> 5)
    : 0;
}

function findFirstFrame(bytes: Uint8Array): number {
  let offset = 0;
  while (hasTag(bytes, offset, 'ID3')) {
    const sizeBytes = bytes.subarray(offset + 6, offset + 10);
    offset += 10 + sizeBytes.reduce((size, byte) => size * 128 + byte, 0);
  }
  while (bytes[offset] === 0) {
    offset += 1;
  }
  return offset;
}

/** Tags may follow the last frame. */
function hasCompleteFrames(
  bytes: Uint8Array,
  getFrameSize: (bytes: Uint8Array, offset: number) => number,
): boolean {
  let frameCount = 0;
  let offset = findFirstFrame(bytes);
  for (let size; (size = getFrameSize(bytes, offset)) > 0; offset += size) {
    frameCount += 1;
  }
  return frameCount > 1 && offset <= bytes.length;
}

/** Walks the blocks of an audio file. Returns null, or throws a RangeError, unless they are complete. */
export function readAudioFormat(bytes: Uint8Array): AudioFormat | null {
  if (hasTag(bytes, 4, 'ftyp')) {
    return isCompleteMp4(bytes) ? 'm4a' : null;
  }
  if (hasTag(bytes, 0, 'RIFF') && hasTag(bytes, 8, 'WAVE')) {
    return isCompleteWav(bytes) ? 'wav' : null;
  }
  if (hasTag(bytes, 0, 'OggS')) {
    return isCompleteOgg(bytes) ? 'ogg' : null;
  }
  if (hasTag(bytes, 0, EBML_SIGNATURE)) {
    return isCompleteWebm(bytes) ? 'webm' : null;
  }
  if (hasCompleteFrames(bytes, getMp3FrameSize)) {
    return 'mp3';
  }
  return hasCompleteFrames(bytes, getAacFrameSize) ? 'aac' : null;
}
