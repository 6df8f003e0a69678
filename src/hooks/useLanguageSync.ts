import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveInterfaceLanguage } from '../domain/language';
import { useAppSelector } from '../store/hooks';
import { useForegroundCount } from './useForegroundCount';
import { useServices } from './useServices';

/** Keeps the interface in the chosen language, or in the device's. */
export function useLanguageSync(): void {
  const { system } = useServices();
  const { i18n } = useTranslation();
  const setting = useAppSelector(state => state.settings.language);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    const language = resolveInterfaceLanguage(
      setting,
      system.getLanguageTags(),
    );
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, setting, system, foregroundCount]);
}
