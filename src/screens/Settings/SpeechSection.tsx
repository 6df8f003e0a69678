import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { SliderRow } from '../../components/settings/SliderRow';
import { SPEECH_FACTOR_RANGE } from '../../domain/settings';
import { usePreviewPlayback } from '../../hooks/usePreviewPlayback';
import { useSettings } from '../../hooks/useSettings';
import { useVoices } from '../../hooks/useVoices';
import {
  formatDecimal,
  getVoiceInstallHelp,
} from '../../localization/formatting';

const FACTORS = [
  { name: 'rate', icon: 'speedometer' },
  { name: 'pitch', icon: 'sine-wave' },
] as const;

export function SpeechSection() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { settings, changeSettings } = useSettings();
  const playSound = usePreviewPlayback();
  const voices = useVoices();
  const chosenVoice = voices?.find(voice => voice.id === settings.voiceId);

  function changeFactor(changes: { rate?: number; pitch?: number }) {
    changeSettings(changes);
    playSound(
      { recording: null, text: t('settings.speech.sample') },
      { speechOverrides: changes },
    );
  }

  return (
    <>
      <SettingsSection title={t('settings.speech.title')}>
        <SettingsRow
          icon="account-voice"
          tone="success"
          label={t('settings.speech.voice')}
          value={chosenVoice?.name ?? t('settings.speech.automatic')}
          onPress={() => navigation.navigate('VoiceSettings')}
        />
        {FACTORS.map(({ name, icon }) => (
          <SliderRow
            key={name}
            icon={icon}
            tone="success"
            label={t(`settings.speech.${name}`)}
            value={settings[name]}
            range={SPEECH_FACTOR_RANGE}
            step={0.1}
            formatValue={value => formatDecimal(value, i18n.language)}
            onChange={value => changeFactor({ [name]: value })}
          />
        ))}
      </SettingsSection>
      {voices?.length === 0 && (
        <Notice
          tone="warning"
          message={`${t('settings.speech.noVoiceEffect')} ${getVoiceInstallHelp(t)}`}
        />
      )}
    </>
  );
}
