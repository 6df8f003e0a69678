import { useState } from 'react';
import { useAppStateChange } from './useAppStateChange';

/** Counts returns to the foreground, after which the device's languages and voices may differ. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useAppStateChange(appState => {
    if (appState === 'active') {
      setForegroundCount(count => count + 1);
    }
  });
  return foregroundCount;
}
