const POLYNOMIAL = 0xedb88320;
const WORD_BYTES = 4;

const BYTE_TABLE = Int32Array.from({ length: 0x100 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) {
    crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
  }
  return crc;
});

function shiftByte(crc: number): number {
  return (crc >>> 8) ^ BYTE_TABLE[crc & 0xff];
}

/** Returns the effect of each 16-bit value after `shiftCount` bytes. The CRC is linear, so each entry combines two others. */
function createHalfWordTable(shiftCount: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let bit = 1; bit < table.length; bit *= 2) {
    let crc = bit;
    for (let shift = 0; shift < shiftCount; shift++) {
      crc = shiftByte(crc);
    }
    for (let lowerBits = 0; lowerBits < bit; lowerBits++) {
      table[bit + lowerBits] = crc ^ table[lowerBits];
    }
  }
  return table;
}

const LOW_HALF_TABLE = createHalfWordTable(4);
const HIGH_HALF_TABLE = createHalfWordTable(2);

function addBytes(initialCrc: number, bytes: Uint8Array): number {
  return bytes.reduce((crc, byte) => shiftByte(crc ^ byte), initialCrc);
}

/**
 * Returns the CRC-32 of zip and PNG as a signed integer. It takes a
 * little-endian word a step, because without a JIT the libraries' byte-wise
 * loops are the largest cost of importing an archive.
 */
export function computeCrc32(bytes: Uint8Array): number {
  const headLength = -bytes.byteOffset & (WORD_BYTES - 1);
  const wordCount = Math.floor((bytes.length - headLength) / WORD_BYTES);
  if (wordCount <= 0) {
    return ~addBytes(-1, bytes);
  }
  const words = new Int32Array(
    bytes.buffer,
    bytes.byteOffset + headLength,
    wordCount,
  );
  let crc = addBytes(-1, bytes.subarray(0, headLength));
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index];
    crc = LOW_HALF_TABLE[crc & 0xffff] ^ HIGH_HALF_TABLE[crc >>> 16];
  }
  return ~addBytes(crc, bytes.subarray(headLength + words.byteLength));
}
