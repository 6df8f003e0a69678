import { extractGroups } from '../../domain/boardSelection';
import { listMediaFileNames } from '../../domain/button';
import { mergeSetups } from '../../domain/mergeSetups';
import { portableSettingsSchema } from '../../domain/schemas';
import { countSetup, type Setup } from '../../domain/setup';
import { readSetupFile } from '../../formats/readSetupFile';
import { removeFiles } from '../../services/removeFiles';
import type { Services } from '../../services/services';
import { setupReplaced } from '../setupSlice';
import type { AppThunk } from '../store';
import { createProgressReporter } from './progress';
import type {
  ImportChoice,
  ImportResult,
  PreparedImport,
  TaskOptions,
} from './types';

function removeUnreferencedMedia(
  { fileSystem, mediaLibrary }: Services,
  fileNames: readonly string[],
  setup: Setup,
): Promise<void> {
  const referencedNames = listMediaFileNames(setup.buttons);
  return removeFiles(
    fileSystem,
    fileNames
      .filter(fileName => !referencedNames.has(fileName))
      .map(mediaLibrary.getPath),
  );
}

/**
 * Validates the whole file at `uri` and stores its media, without changing the
 * setup. Rejects with an `ImportError` when the content is refused.
 */
export function prepareImport(
  uri: string,
  task: TaskOptions,
): AppThunk<Promise<PreparedImport>> {
  return async (_dispatch, _getState, services) => {
    const { base64, cryptography, documents, fileSystem, mediaLibrary } =
      services;
    const path = mediaLibrary.createCachePath('import');
    const reportProgress = createProgressReporter(task);
    const storedNames: string[] = [];
    try {
      await documents.copyExternalFile(uri, path);
      const prepared = await readSetupFile(
        {
          size: await fileSystem.getSize(path),
          read: (position, length) =>
            fileSystem.readBytes(path, { position, length }),
        },
        {
          createId: () => cryptography.createId(),
          decodeBase64: text => base64.decode(text),
          reportProgress,
          async storeMedia(bytes, extension) {
            const fileName = await mediaLibrary.storeBytes(bytes, extension);
            storedNames.push(fileName);
            return fileName;
          },
          timestamp: new Date().toISOString(),
        },
      );
      await removeUnreferencedMedia(services, storedNames, prepared.setup);
      await reportProgress(1);
      return prepared;
    } catch (error) {
      await removeFiles(fileSystem, storedNames.map(mediaLibrary.getPath));
      throw error;
    } finally {
      await removeFiles(fileSystem, [path]);
    }
  };
}

/** Applies the chosen groups in one atomic write, or throws having changed nothing. */
export function commitImport(
  prepared: PreparedImport,
  { mode, groupIds }: ImportChoice,
): AppThunk<ImportResult> {
  return (dispatch, getState, { cryptography }) => {
    const { setup, settings } = getState();
    const added = extractGroups(prepared, groupIds);
    dispatch(
      setupReplaced(
        mode === 'merge'
          ? { setup: mergeSetups(setup, added, () => cryptography.createId()) }
          : { setup: added, settings: prepared.settings ?? undefined },
      ),
    );
    return {
      ...countSetup(added),
      previous: { setup, settings: portableSettingsSchema.parse(settings) },
    };
  };
}

/** Restores the setup and portable settings from before the import. Their media is kept until the next launch. */
export function undoImport(result: ImportResult): AppThunk {
  return dispatch => {
    dispatch(setupReplaced(result.previous));
  };
}

/** Removes the media of `prepared` that the setup does not use, so it is also safe after a commit. */
export function discardImport(
  prepared: PreparedImport,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, services) =>
    removeUnreferencedMedia(
      services,
      [...listMediaFileNames(prepared.setup.buttons)],
      getState().setup,
    );
}
