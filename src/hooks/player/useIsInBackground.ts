import { useState } from 'react';
import { useAppStateChange } from '../useAppStateChange';

export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateChange(appState => setIsInBackground(appState === 'background'));
  return isInBackground;
}
