import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getLanguageCode, listSpeechLanguageTags } from '../../domain/language';
import { groupVoicesByLanguage, type Voice } from '../../domain/voice';
import { useIsWide } from '../../hooks/useIsWide';
import { usePreviewPlayback } from '../../hooks/usePreviewPlayback';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { getVoiceInstallHelp } from '../../localization/formatting';
import { getLanguageName } from '../../localization/languageNames';
import { colors, spacing } from '../../styles/tokens';
import { VoiceOption } from './VoiceOption';

/** A language code is a heading. */
type ListItem = Voice | string;

export function VoiceList({ voices }: { voices: Voice[] }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { settings, changeSettings } = useSettings();
  const playSound = usePreviewPlayback();
  const columnCount = useIsWide() ? 2 : 1;
  const languageTags = listSpeechLanguageTags(
    { language: settings.language, voiceLanguage: null },
    system.getLanguageTags(),
  );
  const items = groupVoicesByLanguage(voices, languageTags).flatMap(
    (group): ListItem[] => [group.languageCode, ...group.voices],
  );

  function playSample(voice: Voice | null) {
    const lng = getLanguageCode(voice?.languageTag ?? languageTags[0]);
    playSound(
      { recording: null, text: t('settings.speech.sample', { lng }) },
      { speechOverrides: { voiceId: voice?.id ?? null, languageTags } },
    );
  }

  const renderItem = (item: ListItem) =>
    typeof item === 'string' ? (
      <AppText
        variant="caption"
        role="heading"
        color={colors.secondaryText}
        style={styles.note}
      >
        {getLanguageName(item)}
      </AppText>
    ) : (
      <VoiceOption
        name={item.name}
        description={item.languageTag}
        isSelected={item.id === settings.voiceId}
        onSelect={() =>
          changeSettings({ voiceId: item.id, voiceLanguage: item.languageTag })
        }
        onTest={() => playSample(item)}
      />
    );

  return (
    <FlashList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      getItemType={item => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? columnCount : 1;
      }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <VoiceOption
          name={t('settings.speech.automatic')}
          description={t('settings.speech.automaticHint')}
          isSelected={!voices.some(voice => voice.id === settings.voiceId)}
          onSelect={() =>
            changeSettings({ voiceId: null, voiceLanguage: null })
          }
          onTest={() => playSample(null)}
        />
      }
      ListFooterComponent={
        <View style={styles.note}>
          <AppText variant="hint" color={colors.secondaryText}>
            {t('settings.speech.offlineOnly')} {getVoiceInstallHelp(t)}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  note: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
