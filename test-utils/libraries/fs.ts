// Fake of @dr.pogodin/react-native-fs.
import { basename, dirname } from 'node:path/posix';
import { Platform } from 'react-native';
import { createNativeError } from './nativeError';

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
/** Where the image and PDF libraries write. */
export const TEMPORARY_DIRECTORY =
  Platform.OS === 'ios' ? '/app/tmp' : CachesDirectoryPath;

/** By path, and on Android also by `content:` URI. */
export const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

export function resetFiles(): void {
  files.clear();
  directories.clear();
}

function addDirectory(path: string): void {
  directories.add(path);
  if (dirname(path) !== path) {
    addDirectory(dirname(path));
  }
}

export function addFile(path: string, bytes: Uint8Array): void {
  addDirectory(dirname(path));
  files.set(path, bytes);
}

export function getFile(path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) {
    throw createNativeError('ENOENT');
  }
  return bytes;
}

export function writeIntoDirectory(path: string, bytes: Uint8Array): void {
  if (!directories.has(dirname(path))) {
    throw createNativeError('ENOENT');
  }
  files.set(path, new Uint8Array(bytes));
}

export async function mkdir(path: string) {
  addDirectory(path);
}

export async function exists(path: string) {
  return [...files.keys(), ...directories].some(
    entry => entry.normalize() === path.normalize(),
  );
}

export async function stat(path: string) {
  return { size: getFile(path).length };
}

export async function readFile(path: string, encoding: BufferEncoding) {
  return Buffer.from(getFile(path)).toString(encoding);
}

export async function read(
  path: string,
  length: number,
  position: number,
  encoding: BufferEncoding,
) {
  const bytes = getFile(path);
  if (Platform.OS === 'android' && length > 0 && position >= bytes.length) {
    throw createNativeError('EUNSPECIFIED');
  }
  const readsToEnd = Platform.OS === 'ios' && length === 0;
  const end = readsToEnd ? bytes.length : position + length;
  return Buffer.from(bytes.subarray(position, end)).toString(encoding);
}

export async function writeFile(
  path: string,
  text: string,
  encoding: BufferEncoding,
) {
  writeIntoDirectory(path, Buffer.from(text, encoding));
}

export async function appendFile(
  path: string,
  text: string,
  encoding: BufferEncoding,
) {
  const head = files.get(path) ?? new Uint8Array();
  writeIntoDirectory(path, Buffer.concat([head, Buffer.from(text, encoding)]));
}

export async function copyFile(sourcePath: string, outputPath: string) {
  if (Platform.OS === 'ios' && files.has(outputPath)) {
    throw createNativeError('EEXIST');
  }
  writeIntoDirectory(outputPath, getFile(sourcePath));
}

export async function moveFile(sourcePath: string, outputPath: string) {
  await copyFile(sourcePath, outputPath);
  files.delete(sourcePath);
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw createNativeError('ENOENT');
  }
  for (const entry of [...files.keys(), ...directories]) {
    if (`${entry}/`.normalize().startsWith(`${path}/`.normalize())) {
      files.delete(entry);
      directories.delete(entry);
    }
  }
}

export async function readdir(directory: string) {
  if (!directories.has(directory)) {
    throw createNativeError('ENOENT');
  }
  return [...files.keys(), ...directories]
    .filter(path => dirname(path) === directory)
    .map(path => basename(path))
    .map(name => (Platform.OS === 'ios' ? name.normalize('NFC') : name));
}
