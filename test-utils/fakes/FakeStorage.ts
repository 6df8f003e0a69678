import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { WriteFaults } from './WriteFaults';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();

  constructor(private readonly writeFaults: WriteFaults) {}

  read(key: string) {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`Injected read failure for key "${key}"`);
    }
    return this.values.get(key);
  }

  write(key: string, value: string) {
    this.writeFaults.checkWrite(key);
    this.values.set(key, value);
  }

  remove(key: string) {
    this.writeFaults.checkWrite(key);
    this.values.delete(key);
  }

  listKeys() {
    return [...this.values.keys()];
  }
}
