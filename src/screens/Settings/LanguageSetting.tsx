import { useTranslation } from 'react-i18next';
import {
  type Choice,
  ChoiceDialog,
} from '../../components/dialogs/ChoiceDialog';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { LANGUAGES, type Settings } from '../../domain/settings';
import { useDialogs } from '../../hooks/useDialogs';
import { useSettings } from '../../hooks/useSettings';
import { getLanguageName } from '../../localization/languageNames';

type LanguageChoice = Choice<Settings['language']>;

export function LanguageSetting() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { settings, changeSettings } = useSettings();
  const choices: LanguageChoice[] = [
    {
      value: 'system',
      label: t('settings.language.system'),
      description: t('settings.language.systemHint'),
    },
    ...LANGUAGES.map(value => ({ value, label: getLanguageName(value) })),
  ];

  async function chooseLanguage() {
    const choice = await dialogs.open<LanguageChoice>(close => (
      <ChoiceDialog
        icon="web"
        tone="access"
        title={t('settings.language.title')}
        choices={choices}
        value={settings.language}
        onClose={close}
      />
    ));
    if (choice) {
      changeSettings({ language: choice.value });
    }
  }

  return (
    <SettingsRow
      icon="web"
      tone="access"
      label={t('settings.language.title')}
      value={choices.find(({ value }) => value === settings.language)?.label}
      onPress={chooseLanguage}
    />
  );
}
