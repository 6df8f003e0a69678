import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import type { SetupCounts } from '../domain/setup';

/** Quotes and joins the names of `items`, and counts those beyond `maxNameCount`. */
export function formatNameList(
  t: TFunction,
  items: readonly { name: string }[],
  maxNameCount = Infinity,
): string {
  const names = items
    .slice(0, maxNameCount)
    .map(({ name }) => t('common.quotedName', { name }))
    .join(', ');
  const count = items.length - maxNameCount;
  return count > 0 ? t('common.nameListOverflow', { names, count }) : names;
}

/** Formats `value` with one decimal and the separator of `language`. */
export function formatDecimal(value: number, language: string): string {
  return value.toLocaleString(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}

/** Names a button outside the Player, where a picture-only button is best known by what it says. */
export function getButtonName(
  t: TFunction,
  button: { text: string; spokenText: string },
): string {
  return button.text || button.spokenText || t('common.picture');
}

export function getVoiceInstallHelp(t: TFunction): string {
  return Platform.OS === 'android'
    ? t('settings.speech.installAndroid')
    : t('settings.speech.installIos');
}

export function formatSetupCounts(
  t: TFunction,
  { boardCount, buttonCount }: SetupCounts,
) {
  return {
    boards: t('common.boardCount', { count: boardCount }),
    buttons: t('common.buttonCount', { count: buttonCount }),
  };
}
