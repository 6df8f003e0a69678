import { useTranslation } from 'react-i18next';
import { AccessPage } from '../../components/player/AccessPage';
import { AccessSwitchRow } from '../../components/player/AccessSwitchRow';
import { ModeOptions } from '../../components/player/ModeOptions';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { COLOR_SCHEMES } from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { playerSchemes } from '../../styles/playerTokens';
import { SchemeSample } from './SchemeSample';

const SWITCH_NAMES = [
  'stacksTwoButtons',
  'hasWideGap',
  'keepsHighlight',
] as const;

export function DisplaySettingsScreen({
  navigation,
}: StackScreenProps<'DisplaySettings'>) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();

  return (
    <AccessPage
      title={t('access.display.title')}
      onBack={navigation.goBack}
      settings={settings}
      instruction={t('access.display.instruction')}
    >
      <ModeOptions
        label={t('access.display.schemeLabel')}
        modes={COLOR_SCHEMES}
        value={settings.colorScheme}
        onChange={colorScheme => changeSettings({ colorScheme })}
        describeMode={scheme => ({
          label: t(`access.display.schemes.${scheme}`),
          accessory: <SchemeSample scheme={playerSchemes[scheme]} />,
        })}
      />
      <SettingsSection>
        {SWITCH_NAMES.map(name => (
          <AccessSwitchRow
            key={name}
            name={name}
            settings={settings}
            onChange={changeSettings}
          />
        ))}
      </SettingsSection>
    </AccessPage>
  );
}
