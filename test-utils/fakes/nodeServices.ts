import { pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';
import type { Base64Codec } from '../../src/services/base64';
import type { Cryptography } from '../../src/services/cryptography';

export const nodeBase64: Base64Codec = {
  encode: bytes =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
      'base64',
    ),
  decode(text) {
    const buffer = Buffer.from(text, 'base64');
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  },
};

export const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  createSalt: () => randomBytes(16).toString('hex'),
  deriveKey: async (secret, salt, iterations) =>
    pbkdf2Sync(secret, salt, iterations, 32, 'sha256').toString('hex'),
};
