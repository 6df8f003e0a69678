import type { ByteRange, FileSystem } from '../../src/services/fileSystem';
import type { WriteFaults } from './WriteFaults';

export class FakeFileSystem implements FileSystem {
  readonly mediaDirectory = '/documents/media';
  readonly cacheDirectory = '/cache/sayso';
  readonly files = new Map<string, Uint8Array>();

  constructor(private readonly writeFaults: WriteFaults) {}

  getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`No file at path "${path}"`);
    }
    return bytes;
  }

  getUri(path: string) {
    return `file://${path}`;
  }

  async getSize(path: string) {
    return this.getBytes(path).length;
  }

  async readBytes(path: string, range?: ByteRange) {
    const bytes = this.getBytes(path);
    const { position, length } = range ?? { position: 0, length: bytes.length };
    if (position < 0 || position + length > bytes.length) {
      throw new Error(`Range ${position}+${length} exceeds "${path}"`);
    }
    return bytes.slice(position, position + length);
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    this.writeFaults.checkWrite(path);
    this.files.set(path, new Uint8Array(bytes));
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    await this.writeBytes(path, Buffer.concat([existingBytes, bytes]));
  }

  async copyFile(sourcePath: string, outputPath: string) {
    if (this.files.has(outputPath)) {
      throw new Error(`outputPath "${outputPath}" already exists`);
    }
    await this.writeBytes(outputPath, this.getBytes(sourcePath));
  }

  async remove(path: string) {
    this.writeFaults.checkWrite(path);
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }

  async listEntryNames(directory: string) {
    const entryNames = [...this.files.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1).split('/')[0]);
    return [...new Set(entryNames)];
  }
}
