import { SAMPLE_SETUP } from '../support/sampleSetup';
import type { Scene, SceneContext } from './scene';
import { LARGE_SETUP, LONG_TEXT_SETUP } from './sceneData';

function openMenu({ t, press }: SceneContext, ...itemLabels: string[]) {
  return press(t('boards.menu.label', { name: 'Morning' }), ...itemLabels);
}

function editBoard(context: SceneContext) {
  return openMenu(context, context.t('boards.menu.edit'));
}

export const BOARD_SCENES: Record<string, Scene> = {
  'boards-empty': { data: {} },
  boards: {},
  'boards-long-text': { data: LONG_TEXT_SETUP },
  'boards-hundreds': { data: LARGE_SETUP },
  'boards-data-loss': {
    data: { ...SAMPLE_SETUP, settings: { hasUnreportedDataLoss: true } },
  },
  'board-menu': { act: context => openMenu(context) },
  'board-delete': {
    act: context => openMenu(context, context.t('common.delete')),
  },
  'board-print': {
    act: context => openMenu(context, context.t('boards.menu.print')),
  },
  'board-share': {
    act: context => openMenu(context, context.t('boards.menu.share')),
  },
  'board-new': { act: ({ t, press }) => press(t('boards.newBoard')) },
  'board-editor': { act: editBoard },
  'board-slot-menu': {
    async act(context) {
      await editBoard(context);
      await context.press('Shoes');
    },
  },
  'board-unsaved': {
    async act(context) {
      const { t, press } = context;
      await editBoard(context);
      await press('Shoes', t('boards.editor.clear'), t('common.back'));
    },
  },
  templates: { act: ({ t, press }) => press(t('boards.templates')) },
  'quick-choice': {
    data: {},
    async act({ page, t, press }) {
      await press(t('boards.quickChoice'));
      await page
        .getByRole('textbox')
        .nth(0)
        .fill(t('symbols.templates.buttons.juice'));
      await page
        .getByRole('textbox')
        .nth(1)
        .fill(t('symbols.templates.buttons.milk'));
    },
  },
};
