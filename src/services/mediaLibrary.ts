import type { FileSystem } from './fileSystem';

/** Names, stores and removes media. A stored file is never modified. */
export interface MediaLibrary {
  getPath(fileName: string): string;
  /** Returns a unique path that ends in `fileName` and is removed on the next launch. */
  createCachePath(fileName: string): string;
  /** Writes a new media file and resolves with its file name. */
  storeBytes(bytes: Uint8Array, extension: string): Promise<string>;
  /** Resolves with the file name of `path`, after copying it in unless it is already stored. */
  storeFile(path: string): Promise<string>;
  /** Removes the media of earlier launches that is absent from `referencedFileNames`. */
  removeOrphans(referencedFileNames: ReadonlySet<string>): Promise<void>;
  /** Removes the cache files of earlier launches. */
  clearStaleCache(): Promise<void>;
}

/**
 * Every name issued here starts with `launchId`, and clean-up skips those
 * names, so it cannot race a save.
 */
export function createMediaLibrary(
  fileSystem: FileSystem,
  launchId: string,
): MediaLibrary {
  const { mediaDirectory, cacheDirectory } = fileSystem;
  let issuedNameCount = 0;

  function createUniqueName(): string {
    issuedNameCount += 1;
    return `${launchId}-${issuedNameCount}`;
  }

  function getPath(fileName: string): string {
    return `${mediaDirectory}/${fileName}`;
  }

  async function removeStaleEntries(
    directory: string,
    retainedNames: ReadonlySet<string>,
  ): Promise<void> {
    for (const name of await fileSystem.listEntryNames(directory)) {
      if (!name.startsWith(`${launchId}-`) && !retainedNames.has(name)) {
        await fileSystem.remove(`${directory}/${name}`);
      }
    }
  }

  return {
    getPath,
    createCachePath: fileName =>
      `${cacheDirectory}/${createUniqueName()}/${fileName}`,
    async storeBytes(bytes, extension) {
      const fileName = `${createUniqueName()}.${extension}`;
      await fileSystem.writeBytes(getPath(fileName), bytes);
      return fileName;
    },
    async storeFile(path) {
      if (path.startsWith(getPath(''))) {
        return path.slice(getPath('').length);
      }
      const extension = path.slice(path.lastIndexOf('.') + 1);
      const fileName = `${createUniqueName()}.${extension}`;
      await fileSystem.copyFile(path, getPath(fileName));
      return fileName;
    },
    removeOrphans: referencedFileNames =>
      removeStaleEntries(mediaDirectory, referencedFileNames),
    clearStaleCache: () => removeStaleEntries(cacheDirectory, new Set()),
  };
}
