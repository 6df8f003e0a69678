import type { Keychain } from '../../src/services/keychain';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

const SECRET_KEY = 'keychain';

export const browserStorage: KeyValueStorage = {
  read: key => localStorage.getItem(key) ?? undefined,
  write: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

export const browserKeychain: Keychain = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
  removeSecret: async () => localStorage.removeItem(SECRET_KEY),
  // A confirmation box stands in for the device's screen lock.
  authenticateOwner: async promptTitle =>
    window.confirm(promptTitle) ? 'authenticated' : 'cancelled',
};
