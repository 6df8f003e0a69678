import { useCallback } from 'react';
import type { Settings } from '../domain/settings';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { settingsChanged } from '../store/settingsSlice';
import { useSave } from './useSave';

/** Returns the settings and a function that stores a change, reporting a failed write. */
export function useSettings() {
  const settings = useAppSelector(selectSettings);
  const save = useSave();
  const changeSettings = useCallback(
    (changes: Partial<Settings>) => {
      void save(dispatch => dispatch(settingsChanged(changes)));
    },
    [save],
  );
  return { settings, changeSettings };
}
