import type { Page } from '@playwright/test';
import type { Language } from '../../src/domain/settings';
import { createI18n } from '../../src/localization/i18n';
import {
  openApp,
  openTab,
  pressButtons,
  type PreviewData,
} from '../support/app';
import { SAMPLE_SETUP } from '../support/sampleSetup';
import { BOARD_SCENES } from './boardScenes';
import { BUTTON_SCENES } from './buttonScenes';
import { PLAYER_SCENES } from './playerScenes';
import type { Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';

export const SCENES: Record<string, Scene> = {
  ...BOARD_SCENES,
  ...BUTTON_SCENES,
  ...PLAYER_SCENES,
  ...SETTINGS_SCENES,
};

export async function openScene(page: Page, scene: Scene, language: Language) {
  const { data: source = SAMPLE_SETUP } = scene;
  const data: PreviewData =
    typeof source === 'function' ? await source(page) : source;
  const { t } = createI18n(language);
  await openApp(page, { ...data, settings: { ...data.settings, language } });
  await page.getByRole('button').first().waitFor();
  await scene.act?.({
    page,
    t,
    press: (...buttonNames) => pressButtons(page, ...buttonNames),
    openTab: name => openTab(page, t(`${name}.title`)),
  });
}
