import { lazy, Suspense, useState } from 'react';
import { StatusBar } from 'react-native';
import { DialogProvider } from '../components/dialogs/DialogProvider';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useLaunchCleanup } from '../hooks/useLaunchCleanup';
import { useSpeechSync } from '../hooks/useSpeechSync';
import { useAppSelector } from '../store/hooks';
import { LockedNavigator } from './LockedNavigator';

/** Loaded on demand, so that a locked launch evaluates no editor, import or symbol code. */
const UnlockedNavigator = lazy(async () => ({
  default: (await import('./UnlockedNavigator')).UnlockedNavigator,
}));

/** Counts the changes of `isLocked` to true. */
function useLockCount(isLocked: boolean): number {
  const [last, setLast] = useState({ isLocked, lockCount: 0 });
  if (last.isLocked !== isLocked) {
    setLast({ isLocked, lockCount: last.lockCount + Number(isLocked) });
  }
  return last.lockCount;
}

export function RootNavigator() {
  const isLocked = useAppSelector(state => state.settings.locked);
  const lockCount = useLockCount(isLocked);
  useSpeechSync();
  useLanguageSync();
  useLaunchCleanup();

  return (
    // Locking replaces the provider, so no dialog of earlier work can appear over the board.
    <DialogProvider key={lockCount}>
      <StatusBar barStyle="dark-content" />
      <Suspense>
        {isLocked ? <LockedNavigator /> : <UnlockedNavigator />}
      </Suspense>
    </DialogProvider>
  );
}
