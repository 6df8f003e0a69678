import { useEffect } from 'react';
import { listSpeechLanguageTags } from '../domain/language';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { useForegroundCount } from './useForegroundCount';
import { useServices } from './useServices';

/** Configures the speech engine at launch and after each change, ahead of any press. */
export function useSpeechSync(): void {
  const { playback, system } = useServices();
  const { voiceId, voiceLanguage, language, rate, pitch } =
    useAppSelector(selectSettings);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    const languageTags = listSpeechLanguageTags(
      { language, voiceLanguage },
      system.getLanguageTags(),
    );
    playback.setSpeechPreferences({ voiceId, languageTags, rate, pitch });
  }, [
    playback,
    system,
    voiceId,
    voiceLanguage,
    language,
    rate,
    pitch,
    foregroundCount,
  ]);
}
