import { extractBoards } from '../../domain/boardSelection';
import { resolveInterfaceLanguage } from '../../domain/language';
import { listLinkedBoards } from '../../domain/linkedBoards';
import { portableSettingsSchema } from '../../domain/schemas';
import { writeBundle } from '../../formats/bundle/writeBundle';
import { toSafeFileName } from '../../formats/fileName';
import type { ExportContent } from '../../formats/io';
import { writeObz } from '../../formats/openBoard/writeObz';
import { removeFiles } from '../../services/removeFiles';
import type { RootState } from '../rootReducer';
import { selectBoard } from '../selectors';
import type { AppThunk } from '../store';
import { createFileWriter } from './fileWriter';
import { createProgressReporter } from './progress';
import type { ExportFile, ExportRequest, TaskOptions } from './types';

const FILE_FORMATS = {
  bundle: {
    extension: 'json',
    mimeType: 'application/json',
    writeContent: writeBundle,
  },
  // Android apps rename a file of type application/zip to ".zip", which AAC apps then refuse.
  obz: {
    extension: 'obz',
    mimeType: 'application/octet-stream',
    writeContent: writeObz,
  },
};

function selectExportedData(
  state: RootState,
  boardId: string | null,
): Pick<ExportContent, 'setup' | 'settings'> {
  const { setup, settings } = state;
  if (boardId === null) {
    return { setup, settings: portableSettingsSchema.parse(settings) };
  }
  const board = selectBoard(state, boardId);
  if (!board) {
    throw new Error(`No board has boardId "${boardId}"`);
  }
  const boards = [board, ...listLinkedBoards(setup, boardId)];
  return { setup: extractBoards(setup, boards), settings: null };
}

/** Writes the file to the cache directory, where the share sheet can read it. */
export function writeExportFile(
  { format, boardId, name }: ExportRequest,
  task: TaskOptions,
): AppThunk<Promise<ExportFile>> {
  return async (_dispatch, getState, services) => {
    const { base64, fileSystem, mediaLibrary, system } = services;
    const { extension, mimeType, writeContent } = FILE_FORMATS[format];
    const state = getState();
    const content = {
      ...selectExportedData(state, boardId),
      name,
      locale:
        state.settings.voiceLanguage ??
        resolveInterfaceLanguage(
          state.settings.language,
          system.getLanguageTags(),
        ),
      timestamp: new Date().toISOString(),
    };
    const path = mediaLibrary.createCachePath(
      `${toSafeFileName(name)}.${extension}`,
    );
    const writer = createFileWriter(fileSystem, path);
    const reportProgress = createProgressReporter(task);
    try {
      const { missingMediaCount } = await writeContent(content, {
        encodeBase64: bytes => base64.encode(bytes),
        readMedia: fileName =>
          fileSystem
            .readBytes(mediaLibrary.getPath(fileName))
            .catch(() => null),
        reportProgress,
        write: writer.write,
      });
      await writer.flush();
      await reportProgress(1);
      return { path, mimeType, missingMediaCount };
    } catch (error) {
      await removeFiles(fileSystem, [path]);
      throw error;
    }
  };
}
