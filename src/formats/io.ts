import type { PortableSettings } from '../domain/settings';
import type { Setup } from '../domain/setup';

export interface ByteSource {
  size: number;
  /** The range must be non-empty and lie within `size`. */
  read(position: number, length: number): Promise<Uint8Array>;
}

/** Awaited between steps with a fraction from 0 to 1. Rejects to cancel the task. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** What a reader needs from the device. */
export interface ImportContext {
  createId(): string;
  /** Throws on, or skips, a character that is not base64. */
  decodeBase64(text: string): Uint8Array;
  reportProgress: ReportProgress;
  /** Resolves with the name of the stored file. */
  storeMedia(bytes: Uint8Array, extension: string): Promise<string>;
  /** The creation time of records that have none. */
  timestamp: string;
}

/** What a writer needs from the device. */
export interface ExportContext {
  encodeBase64(bytes: Uint8Array): string;
  /** Resolves with null when the file cannot be read. */
  readMedia(fileName: string): Promise<Uint8Array | null>;
  reportProgress: ReportProgress;
  /** Appends to the exported file. */
  write(bytes: Uint8Array): Promise<void>;
}

export interface ExportContent {
  setup: Setup;
  /** null unless the whole setup is exported. */
  settings: PortableSettings | null;
  name: string;
  /** The BCP 47 tag of the language that the buttons are spoken in. */
  locale: string;
  timestamp: string;
}

export interface ExportSummary {
  missingMediaCount: number;
}
