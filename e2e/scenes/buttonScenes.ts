import type { Scene, SceneContext } from './scene';
import { createPictureSetup } from './sceneData';

async function editButton(context: SceneContext, ...buttonNames: string[]) {
  await context.openTab('buttons');
  await context.press(...buttonNames);
}

export const BUTTON_SCENES: Record<string, Scene> = {
  'buttons-empty': { data: {}, act: context => editButton(context) },
  buttons: { act: context => editButton(context) },
  'buttons-pictures': {
    data: createPictureSetup,
    act: context => editButton(context),
  },
  'buttons-no-results': {
    async act(context) {
      await editButton(context);
      await context.page.getByRole('searchbox').fill('Trampoline');
    },
  },
  'button-picker': {
    act: ({ t, press }) => press(t('boards.newBoard'), t('boards.emptySlot')),
  },
  'button-new': {
    act: context => editButton(context, context.t('buttons.newButton')),
  },
  'button-suggestions': {
    async act(context) {
      const { page, t } = context;
      await editButton(context, t('buttons.newButton'));
      await page.getByRole('textbox').first().fill('Pizza');
    },
  },
  'button-editor': { act: context => editButton(context, 'Juice') },
  'button-editor-details': {
    act: context => editButton(context, 'Teddy'),
    reveal: page => page.getByText(/Quiet time/).last(),
  },
  'button-symbols': {
    act: context =>
      editButton(context, 'Stop', context.t('media.sources.symbols')),
  },
  'button-recording': {
    async act(context) {
      await context.page.context().grantPermissions(['microphone']);
      await editButton(context, 'Juice', context.t('media.recording.record'));
    },
    reveal: page => page.getByRole('progressbar'),
  },
  'button-microphone-denied': {
    act: context =>
      editButton(context, 'Juice', context.t('media.recording.record')),
  },
  'button-paste-failed': {
    async act(context) {
      await context.page.context().grantPermissions(['clipboard-read']);
      await editButton(context, 'Juice', context.t('media.sources.clipboard'));
    },
  },
  'button-silent': {
    async act(context) {
      const { page, t, press } = context;
      await editButton(context, 'Juice');
      await page.getByRole('textbox').first().clear();
      await press(t('common.save'));
    },
  },
  'button-save-failed': {
    async act(context) {
      await context.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Injected write failure');
        };
      });
      await editButton(context, 'Juice', context.t('common.save'));
    },
  },
  'button-delete': {
    act: context =>
      editButton(context, 'Juice', context.t('buttons.deletion.label')),
  },
};
