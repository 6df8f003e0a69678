import { enterPasscode } from '../support/passcode';
import { SAMPLE_SETUP } from '../support/sampleSetup';
import type { Scene, SceneContext } from './scene';
import { createPictureSetup, LONG_NAME, LONG_TEXT_SETUP } from './sceneData';

const LOCKED_SETUP = {
  ...SAMPLE_SETUP,
  passcode: '1234',
  settings: { locked: true },
};

async function enterWrongPasscodes(context: SceneContext, tryCount: number) {
  const { page } = context;
  await page.getByRole('button').last().press('Enter');
  await enterPasscode(page, '0000', tryCount);
  await page.getByRole('img', { name: /\b0\b/ }).waitFor();
}

export const PLAYER_SCENES: Record<string, Scene> = {
  player: {
    data: { ...SAMPLE_SETUP, settings: { keepsHighlight: true } },
    async act({ page, press }) {
      await press('Drinks');
      await page.getByTestId('slot-0').tap();
    },
  },
  'player-first-then': { act: ({ press }) => press('Morning') },
  'player-empty-slot': { act: ({ press }) => press('Quiet time') },
  'player-long-text': {
    data: LONG_TEXT_SETUP,
    act: ({ press }) => press(LONG_NAME),
  },
  'player-light-pictures': {
    data: createPictureSetup,
    act: ({ press }) => press('Light'),
  },
  'player-dark-pictures': {
    data: createPictureSetup,
    act: ({ press }) => press('Dark'),
  },
  'player-scanning': {
    data: {
      ...SAMPLE_SETUP,
      settings: { scanMode: 'twoSwitches', colorScheme: 'blackYellow' },
    },
    act: ({ press }) => press('What I think'),
  },
  unlock: {
    data: LOCKED_SETUP,
    async act(context) {
      await enterWrongPasscodes(context, 2);
      await context.press('1', '2');
    },
  },
  recovery: {
    data: async page => ({
      ...(await createPictureSetup(page)),
      settings: { locked: true },
    }),
    async act({ page }) {
      await page.addInitScript(() => {
        URL.createObjectURL = () => {
          throw new Error('Injected render error');
        };
      });
      await page.reload();
      await page.getByRole('heading').waitFor();
    },
  },
  'unlock-wait': {
    data: LOCKED_SETUP,
    act: context => enterWrongPasscodes(context, 5),
  },
};
