import { concatBytes } from '../../formats/bytes';
import type { FileSystem } from '../../services/fileSystem';

const FLUSH_THRESHOLD_BYTES = 128 * 1024;

/** Appends to `path`, gathering small writes because each native call reopens the file. */
export function createFileWriter(fileSystem: FileSystem, path: string) {
  const pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;

  async function flush(): Promise<void> {
    if (pendingByteCount > 0) {
      pendingByteCount = 0;
      await fileSystem.appendBytes(path, concatBytes(pendingChunks.splice(0)));
    }
  }

  async function write(bytes: Uint8Array): Promise<void> {
    pendingChunks.push(bytes);
    pendingByteCount += bytes.length;
    if (pendingByteCount >= FLUSH_THRESHOLD_BYTES) {
      await flush();
    }
  }

  return { write, flush };
}
