import { basename } from 'node:path';
import type { Documents } from '../../src/services/documents';
import type { FileSystem } from '../../src/services/fileSystem';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeDocuments implements Documents {
  readonly sharedFiles: SharedFile[] = [];
  /** The content of the file that the picker returns; null cancels it. */
  pickedBytes: Uint8Array | null = null;
  shouldCancelSharing = false;
  private readonly externalFiles: Uint8Array[] = [];
  private readonly undeliveredUris: string[] = [];
  private listener: ((uri: string) => void) | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  /** Makes `bytes` available outside the app and returns their URI. */
  addExternalFile(bytes: Uint8Array): string {
    return `content://files/${this.externalFiles.push(bytes) - 1}`;
  }

  /** Opens a file from another app; before the app has started, it is the launch file. */
  openFile(bytes: Uint8Array) {
    const uri = this.addExternalFile(bytes);
    if (this.listener) {
      this.listener(uri);
    } else {
      this.undeliveredUris.push(uri);
    }
  }

  async pickFile() {
    return this.pickedBytes && this.addExternalFile(this.pickedBytes);
  }

  subscribeToOpenedFiles(listener: (uri: string) => void) {
    this.listener = listener;
    this.undeliveredUris.splice(0).forEach(uri => listener(uri));
    return () => {
      this.listener = null;
    };
  }

  async copyExternalFile(uri: string, outputPath: string) {
    const bytes = this.externalFiles[Number(basename(uri))];
    await this.fileSystem.writeBytes(outputPath, bytes);
  }

  async shareFile(path: string, mimeType: string) {
    if (this.shouldCancelSharing) {
      return false;
    }
    const bytes = await this.fileSystem.readBytes(path);
    this.sharedFiles.push({ fileName: basename(path), mimeType, bytes });
    return true;
  }
}
