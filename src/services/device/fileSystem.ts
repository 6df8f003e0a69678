import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../fileSystem';
import { base64 } from './base64';
import { convertPathToUri, getParentDirectory } from './paths';

export function createParentDirectory(path: string): Promise<void> {
  return mkdir(getParentDirectory(path));
}

/** `outputPath` must not exist. */
export async function moveToPath(
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  await createParentDirectory(outputPath);
  await moveFile(sourcePath, outputPath);
}

export const fileSystem: FileSystem = {
  mediaDirectory: `${DocumentDirectoryPath}/media`,
  cacheDirectory: `${CachesDirectoryPath}/sayso`,
  getUri: convertPathToUri,
  getSize: async path => (await stat(path)).size,
  async readBytes(path, range) {
    // For a length of 0, iOS reads to the end of the file.
    if (range?.length === 0) {
      return new Uint8Array();
    }
    return base64.decode(
      range
        ? await read(path, range.length, range.position, 'base64')
        : await readFile(path, 'base64'),
    );
  },
  async writeBytes(path, bytes) {
    await createParentDirectory(path);
    await writeFile(path, base64.encode(bytes), 'base64');
  },
  async appendBytes(path, bytes) {
    await createParentDirectory(path);
    await appendFile(path, base64.encode(bytes), 'base64');
  },
  async copyFile(sourcePath, outputPath) {
    await createParentDirectory(outputPath);
    await copyFile(sourcePath, outputPath);
  },
  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  listEntryNames: async directory =>
    (await exists(directory)) ? readdir(directory) : [],
};

/** Removes files that a library left in `directory`. Never rejects: a later call tries again. */
export async function removeTemporaryFiles(
  directory: string,
  shouldRemove: (fileName: string) => boolean,
): Promise<void> {
  const fileNames = await fileSystem.listEntryNames(directory).catch(() => []);
  await Promise.allSettled(
    fileNames
      .filter(shouldRemove)
      .map(fileName => unlink(`${directory}/${fileName}`)),
  );
}
