import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { listSpeechLanguageTags } from '../domain/language';
import { useAppSelector } from '../store/hooks';
import { useForegroundCount } from './useForegroundCount';
import { useServices } from './useServices';

/** Configures the speech engine at launch and after each change, ahead of any press. */
export function useSpeechSync(): void {
  const { playback, system } = useServices();
  // Only these fields, because the root navigator renders again when they change.
  const speechSettings = useAppSelector(
    ({ settings: { voiceId, voiceLanguage, language, rate, pitch } }) => ({
      voiceId,
      voiceLanguage,
      language,
      rate,
      pitch,
    }),
    shallowEqual,
  );
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    const { voiceId, rate, pitch } = speechSettings;
    const languageTags = listSpeechLanguageTags(
      speechSettings,
      system.getLanguageTags(),
    );
    playback.setSpeechPreferences({ voiceId, languageTags, rate, pitch });
  }, [playback, system, speechSettings, foregroundCount]);
}
