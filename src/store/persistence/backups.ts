import type { KeyValueStorage } from '../../services/keyValueStorage';

const BACKUP_KEY_PREFIX = 'backup.';

function readOrEmpty(
  source: Pick<KeyValueStorage, 'read'>,
  key: string,
): string {
  try {
    return source.read(key) ?? '';
  } catch {
    return '';
  }
}

/**
 * Copies the value of `key` in `source` to the first unused
 * `backup.<key>.<number>`, or throws. An unreadable value leaves an empty backup.
 */
export function writeBackup(
  storage: KeyValueStorage,
  key: string,
  source: Pick<KeyValueStorage, 'read'> = storage,
): void {
  const existingKeys = storage.listKeys();
  let backupNumber = 1;
  const getBackupKey = () => `${BACKUP_KEY_PREFIX}${key}.${backupNumber}`;
  while (existingKeys.includes(getBackupKey())) {
    backupNumber += 1;
  }
  storage.write(getBackupKey(), readOrEmpty(source, key));
}

export function hasBackup(storage: KeyValueStorage): boolean {
  return storage.listKeys().some(key => key.startsWith(BACKUP_KEY_PREFIX));
}
