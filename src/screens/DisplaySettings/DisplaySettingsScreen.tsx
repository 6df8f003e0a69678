import { useTranslation } from 'react-i18next';
import { AccessPage } from '../../components/player/AccessPage';
import { ModeOptions } from '../../components/player/ModeOptions';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { COLOR_SCHEMES } from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { playerSchemes } from '../../styles/playerTokens';
import { SchemeSample } from './SchemeSample';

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
        <SwitchRow
          icon="view-agenda-outline"
          tone="access"
          label={t('access.display.stack')}
          hint={t('access.display.stackHint')}
          isOn={settings.stacksTwoButtons}
          onChange={stacksTwoButtons => changeSettings({ stacksTwoButtons })}
        />
        <SwitchRow
          icon="arrow-expand-horizontal"
          tone="access"
          label={t('access.display.wideGap')}
          hint={t('access.display.wideGapHint')}
          isOn={settings.hasWideGap}
          onChange={hasWideGap => changeSettings({ hasWideGap })}
        />
        <SwitchRow
          icon="square-rounded-outline"
          tone="access"
          label={t('access.display.keepHighlight')}
          hint={t('access.display.keepHighlightHint')}
          isOn={settings.keepsHighlight}
          onChange={keepsHighlight => changeSettings({ keepsHighlight })}
        />
      </SettingsSection>
    </AccessPage>
  );
}
