import { useEffect, useState } from 'react';
import type { Voice } from '../domain/voice';
import { useForegroundCount } from './useForegroundCount';
import { useServices } from './useServices';

/** Returns the installed offline voices, or null while they load. */
export function useVoices(): Voice[] | null {
  const { speech } = useServices();
  const [voices, setVoices] = useState<Voice[] | null>(null);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    speech.listVoices().then(setVoices, () => setVoices([]));
  }, [speech, foregroundCount]);

  return voices;
}
