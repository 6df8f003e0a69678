import type { FileSystem } from './fileSystem';

/** Removes temporary or unreferenced files, and never rejects. */
export async function removeFiles(
  fileSystem: FileSystem,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    try {
      await fileSystem.remove(path);
    } catch {
      // The next launch removes the file.
    }
  }
}
