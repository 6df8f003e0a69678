import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { LanguageSetting } from './LanguageSetting';

export function AccessSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activationMode, scanMode, colorScheme } =
    useAppSelector(selectSettings);

  return (
    <SettingsSection title={t('settings.accessSection')}>
      <SettingsRow
        icon="gesture-tap"
        tone="access"
        label={t('access.touch.title')}
        value={t(`access.touch.modes.${activationMode}`)}
        onPress={() => navigation.navigate('TouchSettings')}
      />
      <SettingsRow
        icon="radiobox-marked"
        tone="access"
        label={t('access.scanning.title')}
        value={t(`access.scanning.modes.${scanMode}`)}
        onPress={() => navigation.navigate('ScanningSettings')}
      />
      <SettingsRow
        icon="contrast-circle"
        tone="access"
        label={t('access.display.title')}
        value={t(`access.display.schemes.${colorScheme}`)}
        onPress={() => navigation.navigate('DisplaySettings')}
      />
      <LanguageSetting />
    </SettingsSection>
  );
}
