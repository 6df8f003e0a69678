import type { Cryptography } from '../../src/services/cryptography';

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export const browserCryptography: Cryptography = {
  createId: () => crypto.randomUUID(),
  createSalt: () => formatHex(crypto.getRandomValues(new Uint8Array(16))),
  async deriveKey(secret, salt, iterations) {
    const encoder = new TextEncoder();
    const key = await crypto.subtle.importKey(
      'raw',
      encoder.encode(secret),
      'PBKDF2',
      false,
      ['deriveBits'],
    );
    const bits = await crypto.subtle.deriveBits(
      {
        name: 'PBKDF2',
        hash: 'SHA-256',
        salt: encoder.encode(salt),
        iterations,
      },
      key,
      256,
    );
    return formatHex(new Uint8Array(bits));
  },
};
