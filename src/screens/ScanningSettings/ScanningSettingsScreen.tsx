import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { AccessPage } from '../../components/player/AccessPage';
import { AccessSwitchRow } from '../../components/player/AccessSwitchRow';
import { DurationRow } from '../../components/player/DurationRow';
import { ModeOptions } from '../../components/player/ModeOptions';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { SCAN_MODES, SCAN_STEP_RANGE_MS } from '../../domain/settings';
import { useIsScreenReaderEnabled } from '../../hooks/player/useIsScreenReaderEnabled';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';

export function ScanningSettingsScreen({
  navigation,
}: StackScreenProps<'ScanningSettings'>) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const { scanMode } = settings;
  const isSuspended = useIsScreenReaderEnabled() && scanMode !== 'off';

  return (
    <AccessPage
      title={t('access.scanning.title')}
      onBack={navigation.goBack}
      settings={settings}
      isScanningTried
      instruction={t(`access.scanning.instructions.${scanMode}`)}
    >
      {isSuspended && (
        <Notice
          tone="warning"
          message={t('access.scanning.screenReaderNotice')}
        />
      )}
      <ModeOptions
        label={t('access.scanning.title')}
        modes={SCAN_MODES}
        value={scanMode}
        onChange={mode => changeSettings({ scanMode: mode })}
        describeMode={mode => ({
          label: t(`access.scanning.modes.${mode}`),
          description: t(`access.scanning.descriptions.${mode}`),
        })}
      />
      {scanMode !== 'off' && (
        <SettingsSection footnote={t(`access.scanning.keys.${scanMode}`)}>
          {scanMode === 'oneSwitch' && (
            <DurationRow
              icon="timer-outline"
              label={t('access.scanning.stepTime')}
              valueMs={settings.scanStepMs}
              rangeMs={SCAN_STEP_RANGE_MS}
              onChange={scanStepMs => changeSettings({ scanStepMs })}
            />
          )}
          <AccessSwitchRow
            name="speaksScanPreview"
            settings={settings}
            onChange={changeSettings}
          />
        </SettingsSection>
      )}
      <Notice message={t('access.scanning.systemSwitchNotice')} />
    </AccessPage>
  );
}
