import type { PortableSettings } from '../../domain/settings';
import type { Setup, SetupCounts } from '../../domain/setup';
import type { ImportedSetup } from '../../formats/importedSetup';

export interface TaskOptions {
  /** Aborting rejects the task once it has removed what it wrote. */
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface ExportRequest {
  format: 'bundle' | 'obz';
  /** null exports the whole setup; an id exports that board and those it links to. */
  boardId: string | null;
  /** Becomes the file name. */
  name: string;
}

export interface ExportFile {
  path: string;
  mimeType: string;
  /** Pictures and recordings that were left out because their file is missing or unreadable. */
  missingMediaCount: number;
}

/** A validated file whose media is stored but not yet referenced. */
export type PreparedImport = ImportedSetup;

export interface ImportChoice {
  mode: 'merge' | 'replace';
  groupIds: string[];
}

export interface ImportResult extends SetupCounts {
  /** What `undoImport` restores. */
  previous: { setup: Setup; settings: PortableSettings };
}
