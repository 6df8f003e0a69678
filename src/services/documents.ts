/** Exchanges files with other apps. */
export interface Documents {
  /** Shows the system file picker. Resolves with the chosen file's URI, or null on cancel. */
  pickFile(): Promise<string | null>;
  /**
   * Calls `listener` with the URI of each file that another app opens in Sayso,
   * once each, starting with the file that launched it. Returns the unsubscribe function.
   */
  subscribeToOpenedFiles(listener: (uri: string) => void): () => void;
  /** Copies a picked or opened file to `outputPath`. */
  copyExternalFile(uri: string, outputPath: string): Promise<void>;
  /** Opens the share sheet for a file in the cache directory. Resolves with false on cancel. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}
