import { pbkdf2, randomBytes, randomUUID } from 'react-native-quick-crypto';
import type { Cryptography } from '../cryptography';

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

export const cryptography: Cryptography = {
  createId: () => randomUUID(),
  createSalt: () => randomBytes(SALT_BYTE_COUNT).toString('hex'),
  deriveKey: (secret, salt, iterations) =>
    new Promise((resolve, reject) => {
      pbkdf2(
        secret,
        salt,
        iterations,
        KEY_BYTE_COUNT,
        'sha256',
        (error, key) => (key ? resolve(key.toString('hex')) : reject(error)),
      );
    }),
};
