import { del, entries, set } from 'idb-keyval';
import type { FileSystem } from '../../src/services/fileSystem';

export const MEDIA_DIRECTORY = '/media';

export interface BrowserFileSystem extends FileSystem {
  getBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Keeps media in IndexedDB and the cache in memory. */
export async function openBrowserFileSystem(): Promise<BrowserFileSystem> {
  const blobs = new Map(await entries<string, Blob>());
  const objectUrls = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) {
      throw new Error(`No file at path "${path}"`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (path.startsWith(`${MEDIA_DIRECTORY}/`)) {
      await set(path, blob);
    }
    blobs.set(path, blob);
  }

  function listPaths(directory: string): string[] {
    return [...blobs.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  return {
    mediaDirectory: MEDIA_DIRECTORY,
    cacheDirectory: '/cache',
    getBlob,
    writeBlob,
    getUri(path) {
      const url =
        objectUrls.get(path) ??
        URL.createObjectURL(blobs.get(path) ?? new Blob());
      objectUrls.set(path, url);
      return url;
    },
    getSize: async path => getBlob(path).size,
    async readBytes(path, range) {
      const end = range && range.position + range.length;
      return readBlobBytes(getBlob(path).slice(range?.position, end));
    },
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    appendBytes: (path, bytes) =>
      writeBlob(path, new Blob([blobs.get(path) ?? '', bytes.slice()])),
    copyFile: async (sourcePath, outputPath) =>
      writeBlob(outputPath, getBlob(sourcePath)),
    async remove(path) {
      for (const filePath of [path, ...listPaths(path)]) {
        blobs.delete(filePath);
        await del(filePath);
      }
    },
    async listEntryNames(directory) {
      const entryNames = listPaths(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(entryNames)];
    },
  };
}
