import { useEffect } from 'react';
import { useAppStore } from '../store/hooks';
import { discardStalePasscode } from '../store/lockThunks';
import { removeUnusedFiles } from '../store/mediaThunks';

/** Keeps the clean-up off the path to the first screen and the first press. */
export const CLEANUP_DELAY_MS = 2000;

export function useLaunchCleanup(): void {
  const store = useAppStore();
  useEffect(() => {
    const launchState = store.getState();
    const timer = setTimeout(() => {
      void store.dispatch(removeUnusedFiles(launchState));
      void store.dispatch(discardStalePasscode());
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);
}
