import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the latest `listener` each time the app moves to or from the foreground. */
export function useAppStateChange(
  listener: (appState: AppStateStatus) => void,
): void {
  const reportChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      reportChange(appState),
    );
    return () => subscription.remove();
  }, []);
}
