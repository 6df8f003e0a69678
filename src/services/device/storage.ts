import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../keyValueStorage';

export function createStorage(): KeyValueStorage {
  // By default MMKV discards a file whose checksum fails, before a backup can be made.
  const mmkv = createMMKV({
    id: 'sayso',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    read: key => mmkv.getString(key),
    write: (key, value) => mmkv.set(key, value),
    remove(key) {
      mmkv.remove(key);
    },
    listKeys: () => mmkv.getAllKeys(),
  };
}
