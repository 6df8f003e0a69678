import { lazy, Suspense } from 'react';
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

export function RootNavigator() {
  const isLocked = useAppSelector(state => state.settings.locked);
  useSpeechSync();
  useLanguageSync();
  useLaunchCleanup();

  return (
    <DialogProvider>
      <StatusBar barStyle="dark-content" />
      <Suspense>
        {isLocked ? <LockedNavigator /> : <UnlockedNavigator />}
      </Suspense>
    </DialogProvider>
  );
}
