export interface ByteRange {
  position: number;
  length: number;
}

/** Paths are absolute, use "/" and have no URI scheme. Writes create parent directories. */
export interface FileSystem {
  /** Permanent storage for images and recordings. */
  readonly mediaDirectory: string;
  /** Temporary storage that only Sayso writes to and that the share sheet can read. */
  readonly cacheDirectory: string;
  /** Returns a URI that an `Image` can load. */
  getUri(path: string): string;
  getSize(path: string): Promise<number>;
  /** Reads the whole file, or `range`, which must lie within the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is absent. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `outputPath` must not exist. */
  copyFile(sourcePath: string, outputPath: string): Promise<void>;
  /** Removes a file or a directory tree. An absent path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the names of direct children; none for an absent directory. */
  listEntryNames(directory: string): Promise<string[]>;
}
