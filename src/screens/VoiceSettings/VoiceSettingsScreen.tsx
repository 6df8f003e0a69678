import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useVoices } from '../../hooks/useVoices';
import { getVoiceInstallHelp } from '../../localization/formatting';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../styles/tokens';
import { VoiceList } from './VoiceList';

export function VoiceSettingsScreen({
  navigation,
}: StackScreenProps<'VoiceSettings'>) {
  const { t } = useTranslation();
  const voices = useVoices();

  return (
    <Screen title={t('settings.speech.voice')} onBack={navigation.goBack}>
      {voices === null && (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('settings.speech.loading')}
          style={styles.spinner}
        />
      )}
      {voices?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon="account-voice-off"
            title={t('settings.speech.noVoice')}
            message={getVoiceInstallHelp(t)}
          />
        </ScrollContent>
      )}
      {voices !== null && voices.length > 0 && <VoiceList voices={voices} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxl },
});
