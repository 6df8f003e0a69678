import type { ParseKeys } from 'i18next';
import { downloadFile, uploadFile } from '../support/files';
import type { Scene, SceneContext } from './scene';
import { LARGE_SETUP, OPEN_BOARD_FILE } from './sceneData';

function createRowScene(labelKey: ParseKeys): Scene {
  return {
    async act({ t, press, openTab }) {
      await openTab('settings');
      await press(t(labelKey));
    },
  };
}

async function importFile(context: SceneContext, content?: string) {
  const { page, t, openTab } = context;
  await openTab('settings');
  await uploadFile(
    page,
    t('transfer.import.label'),
    content ?? (await downloadFile(page, t('transfer.export.label'))),
  );
}

export const SETTINGS_SCENES: Record<string, Scene> = {
  settings: { act: ({ openTab }) => openTab('settings') },
  'settings-backup-empty': {
    data: {},
    act: ({ openTab }) => openTab('settings'),
    reveal: page => page.getByRole('button').last(),
  },
  'settings-passcode': createRowScene('lock.setPasscode'),
  'settings-start-board': {
    ...createRowScene('lock.startBoard'),
    data: LARGE_SETUP,
  },
  'settings-language': createRowScene('settings.language.title'),
  'settings-voice': createRowScene('settings.speech.voice'),
  'settings-no-voice': {
    async act({ page, t, press, openTab }) {
      await page.evaluate(() => {
        speechSynthesis.getVoices = () => [];
      });
      await openTab('settings');
      await press(t('settings.speech.voice'));
      await page
        .getByRole('heading', { name: t('settings.speech.noVoice') })
        .waitFor();
    },
  },
  'settings-touch': createRowScene('access.touch.title'),
  'settings-scanning': createRowScene('access.scanning.title'),
  'settings-display': createRowScene('access.display.title'),
  about: createRowScene('about.title'),
  import: { act: context => importFile(context) },
  'import-open-board': { act: context => importFile(context, OPEN_BOARD_FILE) },
  'import-invalid': { act: context => importFile(context, '{}') },
  'import-busy': {
    async act(context) {
      await context.page.evaluate(() => {
        window.fetch = () => new Promise(() => {});
      });
      await importFile(context, '{}');
      await context.page.getByRole('progressbar').waitFor();
    },
  },
  'import-choose-boards': {
    async act(context) {
      await importFile(context);
      await context.press(context.t('transfer.import.chooseBoards'));
    },
  },
  'import-done': {
    async act(context) {
      await importFile(context);
      await context.press(context.t('transfer.import.confirm'));
    },
  },
};
