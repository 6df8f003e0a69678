import { strToU8, zipSync } from 'fflate';
import type { Setup } from '../src/domain/setup';
import { ImportError } from '../src/formats/importError';
import { writeExportFile } from '../src/store/transfer/exportThunks';
import {
  commitImport,
  prepareImport,
} from '../src/store/transfer/importThunks';
import type {
  ExportRequest,
  ImportChoice,
  PreparedImport,
  TaskOptions,
} from '../src/store/transfer/types';
import { createFakeServices } from './createFakeServices';
import { launchStore, seedStorage, type StoredData } from './launchStore';

export function createTask(): TaskOptions {
  return { signal: new AbortController().signal, onProgress: () => {} };
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

export function toBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

/** Deflates `entries`; a value that is not bytes is written as JSON. */
export function createZip(entries: Record<string, object>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([path, value]) => [
        path,
        ArrayBuffer.isView(value) ? (value as Uint8Array) : encodeJson(value),
      ]),
    ),
    { mtime: '2026-01-01' },
  );
}

/** A launched store on fake services, with export and import as single calls. */
export class TransferDevice {
  readonly services = createFakeServices();
  store;

  constructor(data: StoredData = {}) {
    seedStorage(this.services, data);
    this.store = launchStore(this.services);
  }

  get setup(): Setup {
    return this.store.getState().setup;
  }

  restart() {
    this.services.writeFaults.clear();
    this.store = launchStore(this.services);
  }

  getMediaPath(fileName: string): string {
    return `${this.services.fileSystem.mediaDirectory}/${fileName}`;
  }

  readMedia(fileName: string | null): Uint8Array | null {
    return fileName === null
      ? null
      : this.services.fileSystem.getBytes(this.getMediaPath(fileName));
  }

  /** Returns the setup with media content in place of file names, and its buttons by id. */
  describeSetup() {
    const encodeMedia = (fileName: string | null) =>
      fileName && toBase64(this.readMedia(fileName) ?? new Uint8Array());
    const buttons = this.setup.buttons.map(button => ({
      ...button,
      imageUri: encodeMedia(button.imageUri),
      recordingUri: encodeMedia(button.recordingUri),
    }));
    buttons.sort((a, b) => (a.id < b.id ? -1 : 1));
    return { buttons, boards: this.setup.boards };
  }

  /** Returns everything that is stored, for comparing before and after. */
  takeSnapshot() {
    return {
      values: [...this.services.storage.values],
      paths: [...this.services.fileSystem.files.keys()],
    };
  }

  async exportBytes(
    format: ExportRequest['format'],
    boardId: string | null = null,
  ): Promise<Uint8Array> {
    const { path } = await this.store.dispatch(
      writeExportFile({ format, boardId, name: 'Setup' }, createTask()),
    );
    return this.services.fileSystem.getBytes(path);
  }

  prepareBytes(
    bytes: Uint8Array,
    task = createTask(),
  ): Promise<PreparedImport> {
    const uri = this.services.documents.addExternalFile(bytes);
    return this.store.dispatch(prepareImport(uri, task));
  }

  /** Imports every board of the file. */
  async importBytes(bytes: Uint8Array, mode: ImportChoice['mode'] = 'replace') {
    const prepared = await this.prepareBytes(bytes);
    const groupIds = prepared.groups.map(group => group.id);
    const result = this.store.dispatch(
      commitImport(prepared, { mode, groupIds }),
    );
    return { ...prepared, result };
  }
}

/** Imports `bytes` on an empty device and restarts it, so only what is stored validly remains. */
export async function importOnNewDevice(bytes: Uint8Array) {
  const device = new TransferDevice();
  const { omissions, groups } = await device.importBytes(bytes);
  device.restart();
  const { buttons, boards } = device.setup;
  return {
    device,
    buttons,
    boards,
    groups,
    /** Only the kinds with a count. */
    omissions: Object.fromEntries(
      Object.entries(omissions).filter(([, count]) => count > 0),
    ),
    /** The button texts of each board; null for an empty slot. */
    slotTexts: boards.map(board =>
      board.slotButtonIds.map(
        id => buttons.find(button => button.id === id)?.text ?? null,
      ),
    ),
  };
}

/** Returns the refusal of `bytes`, and throws if they import or fail in another way. */
export async function getRefusal(bytes: Uint8Array) {
  try {
    await new TransferDevice().prepareBytes(bytes);
  } catch (error) {
    if (error instanceof ImportError) {
      const { reason, itemName, limit } = error;
      return { reason, itemName, limit };
    }
    throw error;
  }
  throw new Error('Expected an ImportError, but the file was accepted');
}
