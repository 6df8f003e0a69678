import { listMediaFileNames } from '../domain/button';
import type { RootState } from './rootReducer';
import { hasBackup } from './persistence/backups';
import type { AppThunk } from './store';

/**
 * Removes the files that earlier launches left unreferenced. It judges by
 * `launchState`, so media that an undo could bring back is kept. Nothing is
 * removed from the media directory while broken data may still refer to it.
 */
export function removeUnusedFiles(
  launchState: RootState,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { mediaLibrary, storage }) => {
    try {
      await mediaLibrary.clearStaleCache();
      if (!launchState.settings.hasUnreportedDataLoss && !hasBackup(storage)) {
        await mediaLibrary.removeOrphans(
          listMediaFileNames(launchState.setup.buttons),
        );
      }
    } catch {
      // The remaining files only take up space, and the next launch tries again.
    }
  };
}
