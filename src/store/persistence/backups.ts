import type { KeyValueStorage } from '../../services/keyValueStorage';

const BACKUP_KEY_PREFIX = 'backup.';

/** Keeps `value` under the first unused `backup.<key>.<number>`. Returns false when that fails. */
export function writeBackup(
  storage: KeyValueStorage,
  key: string,
  value: string,
): boolean {
  try {
    const existingKeys = storage.listKeys();
    let backupNumber = 1;
    const getBackupKey = () => `${BACKUP_KEY_PREFIX}${key}.${backupNumber}`;
    while (existingKeys.includes(getBackupKey())) {
      backupNumber += 1;
    }
    storage.write(getBackupKey(), value);
    return true;
  } catch {
    return false;
  }
}

export function hasBackup(storage: KeyValueStorage): boolean {
  return storage.listKeys().some(key => key.startsWith(BACKUP_KEY_PREFIX));
}
