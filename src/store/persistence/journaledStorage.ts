import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { writeBackup } from './backups';

const JOURNAL_KEY = 'journal';

const journalSchema = z.record(z.string(), z.string());

type Values = Record<string, string>;

type JournalStatus = 'intact' | 'invalid' | 'unreadable';

/** Adds atomic writes of several keys to a storage that is atomic for one. */
export interface JournaledStorage {
  /** As found at launch. Unless intact, the journal is ignored, and the first write moves it to a backup key. */
  journalStatus: JournalStatus;
  read(key: string): string | undefined;
  /** Stores all of `values`, or throws having stored none. */
  writeAll(values: Values): void;
}

function readJournal(storage: KeyValueStorage): {
  values: Values;
  status: JournalStatus;
} {
  let text: string | undefined;
  try {
    text = storage.read(JOURNAL_KEY) ?? '{}';
    return { values: journalSchema.parse(JSON.parse(text)), status: 'intact' };
  } catch {
    return {
      values: {},
      status: text === undefined ? 'unreadable' : 'invalid',
    };
  }
}

/**
 * A write of several keys commits when the journal key is stored. The values
 * are then copied to their own keys and the journal is removed. Until that has
 * happened, in this launch or a later one, the journal takes precedence.
 */
export function createJournaledStorage(
  storage: KeyValueStorage,
): JournaledStorage {
  const initialJournal = readJournal(storage);
  let journal = initialJournal.values;
  let hasBrokenJournal = initialJournal.status !== 'intact';

  function applyJournal(): void {
    try {
      Object.entries(journal).forEach(([key, value]) =>
        storage.write(key, value),
      );
      storage.remove(JOURNAL_KEY);
      journal = {};
    } catch {
      // The change is committed in the journal, which the next write applies again.
    }
  }

  return {
    journalStatus: initialJournal.status,
    read: key => journal[key] ?? storage.read(key),
    writeAll(values) {
      if (hasBrokenJournal) {
        writeBackup(storage, JOURNAL_KEY);
        storage.remove(JOURNAL_KEY);
        hasBrokenJournal = false;
      }
      const entries = Object.entries(values);
      if (entries.length <= 1 && Object.keys(journal).length === 0) {
        entries.forEach(([key, value]) => storage.write(key, value));
        return;
      }
      const nextJournal = { ...journal, ...values };
      storage.write(JOURNAL_KEY, JSON.stringify(nextJournal));
      journal = nextJournal;
      applyJournal();
    },
  };
}
