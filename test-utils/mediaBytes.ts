import { deflateSync } from 'node:zlib';
import { buf as computeCrc32 } from 'crc-32';

/** A string is one byte a character. */
type Part = string | number[] | Uint8Array;

export function joinBytes(...parts: Part[]): Uint8Array {
  const buffers = parts.map(part =>
    typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part),
  );
  return new Uint8Array(Buffer.concat(buffers));
}

export function toBigEndian(value: number, byteCount: number): number[] {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return [...buffer.subarray(4 - byteCount)];
}

/** Pseudo-random bytes below 0xFF, so they hold no JPEG marker. */
export function createNoise(byteCount: number, seed: number): Uint8Array {
  let state = seed + 1;
  return new Uint8Array(byteCount).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return state % 255;
  });
}

/** A JPEG with a valid structure around noise. */
export function createJpegBytes({
  width = 64,
  height = 48,
  orientation = 1,
  seed = 0,
  byteCount = 40,
} = {}): Uint8Array {
  return joinBytes(
    '\xff\xd8\xff\xe1\x00\x22Exif\0\0MM\x00\x2a\0\0\0\x08\x00\x01',
    [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0],
    [0xff, 0xc0, 0, 11, 8, ...toBigEndian(height, 2), ...toBigEndian(width, 2)],
    [1, 1, 0x11, 0, 0xff, 0xda, 0, 8, 1, 1, 0, 0, 63, 0],
    createNoise(byteCount, seed),
    '\xff\xd9',
  );
}

export function createPngChunk(type: string, data: Part): Uint8Array {
  const content = joinBytes(type, data);
  const crc = Buffer.alloc(4);
  crc.writeInt32BE(computeCrc32(content));
  return joinBytes(toBigEndian(data.length, 4), content, crc);
}

/** A decodable PNG of noise. */
export function createPngBytes({
  width = 3,
  height = 2,
  hasAlpha = true,
  seed = 0,
} = {}): Uint8Array {
  const rowLength = 1 + width * (hasAlpha ? 4 : 3);
  const rows = createNoise(rowLength * height, seed).map((byte, index) =>
    index % rowLength === 0 ? 0 : byte,
  );
  const size = [...toBigEndian(width, 4), ...toBigEndian(height, 4)];
  return joinBytes(
    '\x89PNG\r\n\x1a\n',
    createPngChunk('IHDR', [...size, 8, hasAlpha ? 6 : 2, 0, 0, 0]),
    createPngChunk('IDAT', deflateSync(rows)),
    createPngChunk('IEND', []),
  );
}

export function createSvgBytes(
  content = '<circle cx="20" cy="15" r="10"/>',
): Uint8Array {
  return new Uint8Array(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30">${content}</svg>`,
    ),
  );
}

export function createMp4Box(type: string, content: Part): Uint8Array {
  return joinBytes(toBigEndian(8 + content.length, 4), type, content);
}

/** An MPEG-4 file with a valid box structure around noise. */
export function createM4aBytes(seed = 0): Uint8Array {
  return joinBytes(
    createMp4Box('ftyp', 'M4A \0\0\0\0'),
    createMp4Box('mdat', createNoise(40, seed)),
    createMp4Box('moov', createMp4Box('trak', [])),
  );
}

/** Three frames of 32 kbit/s at 48 kHz, after an ID3 tag. */
export function createMp3Bytes(seed = 0): Uint8Array {
  const frame = joinBytes([0xff, 0xfb, 0x14, 0xc0], createNoise(92, seed));
  return joinBytes('ID3\x03\0\0\0\0\0\x02\0\0', frame, frame, frame);
}
