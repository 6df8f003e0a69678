import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { AccessPage } from '../../components/player/AccessPage';
import { AccessSwitchRow } from '../../components/player/AccessSwitchRow';
import { DurationRow } from '../../components/player/DurationRow';
import { ModeOptions } from '../../components/player/ModeOptions';
import { SettingsSection } from '../../components/settings/SettingsSection';
import {
  ACTIVATION_MODES,
  HOLD_RANGE_MS,
  IGNORE_INTERVAL_RANGE_MS,
} from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';

export function TouchSettingsScreen({
  navigation,
}: StackScreenProps<'TouchSettings'>) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();

  return (
    <AccessPage
      title={t('access.touch.title')}
      onBack={navigation.goBack}
      settings={settings}
      instruction={t(`access.touch.instructions.${settings.activationMode}`)}
    >
      {settings.scanMode !== 'off' && (
        <Notice message={t('access.touch.scanningNotice')} />
      )}
      <ModeOptions
        label={t('access.touch.modeLabel')}
        modes={ACTIVATION_MODES}
        value={settings.activationMode}
        onChange={activationMode => changeSettings({ activationMode })}
        describeMode={mode => ({
          label: t(`access.touch.modes.${mode}`),
          description: t(`access.touch.descriptions.${mode}`),
        })}
      />
      <SettingsSection>
        {settings.activationMode === 'hold' && (
          <DurationRow
            icon="timer-outline"
            label={t('access.touch.holdTime')}
            valueMs={settings.holdMs}
            rangeMs={HOLD_RANGE_MS}
            onChange={holdMs => changeSettings({ holdMs })}
          />
        )}
        <DurationRow
          icon="gesture-double-tap"
          label={t('access.touch.ignoreInterval')}
          hint={t('access.touch.ignoreIntervalHint')}
          valueMs={settings.ignoreIntervalMs}
          rangeMs={IGNORE_INTERVAL_RANGE_MS}
          onChange={ignoreIntervalMs => changeSettings({ ignoreIntervalMs })}
        />
        <AccessSwitchRow
          name="finishesSpeakingFirst"
          settings={settings}
          onChange={changeSettings}
        />
        <AccessSwitchRow
          name="vibratesOnPress"
          settings={settings}
          onChange={changeSettings}
        />
      </SettingsSection>
    </AccessPage>
  );
}
