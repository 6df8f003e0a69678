/** Synchronous string storage. Each write is atomic. Any method can throw. */
export interface KeyValueStorage {
  read(key: string): string | undefined;
  write(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}
