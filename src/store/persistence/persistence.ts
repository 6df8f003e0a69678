import { normalizeSetup } from '../../domain/setup';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { writeBackup } from './backups';
import { createJournaledStorage } from './journaledStorage';
import {
  decodeValue,
  EMPTY_VALUES,
  encodeValue,
  type StorageKey,
  type StoredValues,
} from './storedValues';

const STORAGE_KEYS: StorageKey[] = ['buttons', 'boards', 'settings'];

export interface Persistence {
  initialValues: StoredValues;
  /** Stores the values that differ from those last stored, or throws having stored none. */
  save(values: StoredValues): void;
}

/** Reads and validates the stored data, keeping whatever is valid. */
export function openPersistence(storage: KeyValueStorage): Persistence {
  const journaledStorage = createJournaledStorage(storage);
  /** Keys whose stored value is not fully represented in memory and has no backup yet. */
  const keysToBackUp = new Set<StorageKey>();
  let hasFailedRead = journaledStorage.journalStatus === 'unreadable';

  function readText(key: StorageKey): string | undefined {
    try {
      return journaledStorage.read(key);
    } catch {
      hasFailedRead = true;
      keysToBackUp.add(key);
      return undefined;
    }
  }

  function loadValue<Key extends StorageKey>(key: Key): StoredValues[Key] {
    const text = readText(key);
    if (text === undefined) {
      return EMPTY_VALUES[key];
    }
    try {
      const { value, isIntact } = decodeValue(key, text);
      if (!isIntact) {
        keysToBackUp.add(key);
      }
      return value;
    } catch {
      keysToBackUp.add(key);
      return EMPTY_VALUES[key];
    }
  }

  function writeValues(values: StoredValues, keys: StorageKey[]): void {
    for (const key of keys.filter(candidate => keysToBackUp.has(candidate))) {
      writeBackup(storage, key, journaledStorage);
      keysToBackUp.delete(key);
    }
    journaledStorage.writeAll(
      Object.fromEntries(keys.map(key => [key, encodeValue(values[key])])),
    );
  }

  /** Backs up and replaces broken values, so that the carer is told once. */
  function storeRepairs(values: StoredValues): void {
    try {
      writeValues(values, [...new Set([...keysToBackUp, 'settings' as const])]);
    } catch {
      // The stored values are unchanged, and the next save repeats the backup.
    }
  }

  function loadValues(): StoredValues {
    const buttons = loadValue('buttons');
    const boards = loadValue('boards');
    const settings = loadValue('settings');
    const setup = normalizeSetup({ buttons, boards });
    // Stored data has no dangling reference, so one that was cleared means a lost record.
    if (setup.buttons !== buttons) {
      keysToBackUp.add('buttons');
    }
    if (setup.boards !== boards) {
      keysToBackUp.add('boards');
    }
    if (
      keysToBackUp.size === 0 &&
      journaledStorage.journalStatus === 'intact'
    ) {
      return { ...setup, settings };
    }
    const repairedValues = {
      ...setup,
      settings: { ...settings, hasUnreportedDataLoss: true },
    };
    // A failed read may succeed on the next launch, so nothing is replaced after one.
    if (!hasFailedRead) {
      storeRepairs(repairedValues);
    }
    return repairedValues;
  }

  let savedValues = loadValues();

  return {
    initialValues: savedValues,
    save(values) {
      const changedKeys = STORAGE_KEYS.filter(
        key => values[key] !== savedValues[key],
      );
      if (changedKeys.length > 0) {
        writeValues(values, changedKeys);
      }
      savedValues = values;
    },
  };
}
