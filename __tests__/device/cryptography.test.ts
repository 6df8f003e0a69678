import '../../test-utils/libraries/mockLibraries';
import { cryptography } from '../../src/services/device/cryptography';

test('derives the PBKDF2-HMAC-SHA-256 test vector of RFC 7914', async () => {
  expect(await cryptography.deriveKey('passwd', 'salt', 1)).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

test('creates a salt of 16 bytes in hex', () => {
  expect(cryptography.createSalt()).toMatch(/^[0-9a-f]{32}$/);
});

test('creates a different id each time', () => {
  expect(cryptography.createId()).not.toBe(cryptography.createId());
});
