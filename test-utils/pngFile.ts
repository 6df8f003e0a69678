import { deflateSync } from 'node:zlib';
import { buf as computeCrc32 } from 'crc-32';
import type { Size } from '../src/domain/geometry';

export interface PngOptions extends Size {
  /** Without it, the image has no alpha channel. */
  getAlpha?: (x: number, y: number) => number;
  /** The PNG filter type, 0 to 4, of each row. */
  getFilter?: (y: number) => number;
  bitDepth?: 8 | 16;
}

function encodeUint(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function createChunk(type: string, data: Uint8Array): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  const crc = Buffer.alloc(4);
  crc.writeInt32BE(computeCrc32(body));
  return Buffer.concat([encodeUint(data.length, 4), body, crc]);
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const getDistance = (value: number) =>
    Math.abs(left + above - aboveLeft - value);
  return [left, above, aboveLeft].reduce((best, value) =>
    getDistance(value) < getDistance(best) ? value : best,
  );
}

export function createPngFile({
  width,
  height,
  getAlpha,
  getFilter = () => 0,
  bitDepth = 8,
}: PngOptions): Uint8Array {
  const sampleLength = bitDepth / 8;
  const channelCount = getAlpha ? 4 : 3;
  const getSample = (x: number, y: number, channel: number) => {
    if (x < 0 || y < 0) {
      return 0;
    }
    return getAlpha && channel === 3 ? getAlpha(x, y) : (x * 37 + y * 91) % 256;
  };
  const rows: number[] = [];
  for (let y = 0; y < height; y += 1) {
    rows.push(getFilter(y));
    for (let index = 0; index < width * channelCount; index += 1) {
      const x = Math.floor(index / channelCount);
      const channel = index % channelCount;
      const left = getSample(x - 1, y, channel);
      const above = getSample(x, y - 1, channel);
      const paeth = predictPaeth(left, above, getSample(x - 1, y - 1, channel));
      const predictions = [
        0,
        left,
        above,
        Math.floor((left + above) / 2),
        paeth,
      ];
      const value = getSample(x, y, channel) - predictions[getFilter(y)];
      rows.push(...Array<number>(sampleLength).fill(value));
    }
  }
  const header = Buffer.concat([
    encodeUint(width, 4),
    encodeUint(height, 4),
    Uint8Array.of(bitDepth, getAlpha ? 6 : 2, 0, 0, 0),
  ]);
  return new Uint8Array(
    Buffer.concat([
      Buffer.from('89504e470d0a1a0a', 'hex'),
      createChunk('IHDR', header),
      createChunk('IDAT', deflateSync(Uint8Array.from(rows))),
      createChunk('IEND', new Uint8Array()),
    ]),
  );
}
