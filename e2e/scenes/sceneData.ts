import type { Page } from '@playwright/test';
import { SWATCHES } from '../../src/domain/color';
import { createBoard, createButton } from '../../test-utils/factories';
import type { PreviewData } from '../support/app';
import { drawPicture } from '../support/files';
import { SAMPLE_SETUP } from '../support/sampleSetup';

export const LONG_NAME = 'What shall we do after lunch on Saturday';

const longButtons = [
  'I would like to go to the swimming pool with everyone please',
  'Anticonstitutionnellement',
  'W'.repeat(60),
  'No',
].map((text, index) => ({
  ...SAMPLE_SETUP.buttons[index + 2],
  id: `long-${index}`,
  text,
}));

export const LONG_TEXT_SETUP: PreviewData = {
  buttons: longButtons,
  boards: [createBoard(longButtons, { name: LONG_NAME, mode: 'firstThen' })],
  settings: { startBoardId: `board-${LONG_NAME}` },
  media: SAMPLE_SETUP.media,
};

export const LARGE_SETUP: PreviewData = {
  ...SAMPLE_SETUP,
  boards: Array.from({ length: 300 }, (_, index) => {
    const board = SAMPLE_SETUP.boards[index % 4];
    return { ...board, id: `${index}`, name: `${board.name} ${index + 1}` };
  }),
  settings: {},
};

/** Portrait, landscape and transparent pictures, on a board of light buttons and one of dark. */
export async function createPictureSetup(page: Page): Promise<PreviewData> {
  const pictures = [
    { text: 'Portrait', width: 600, height: 900, format: 'jpeg' },
    { text: 'Landscape', width: 1024, height: 600, format: 'jpeg' },
    { text: 'Star', width: 400, height: 400, format: 'png' },
    { text: '', width: 800, height: 800, format: 'jpeg' },
  ] as const;
  const media: PreviewData['media'] = {};
  for (const [index, picture] of pictures.entries()) {
    media[`${index}.${picture.format}`] = await drawPicture(page, picture);
  }
  const createButtons = (bgColors: string[]) =>
    pictures.map(({ text, width, height, format }, index) =>
      createButton({
        id: `${bgColors[0]}-${index}`,
        text,
        bgColor: bgColors[index % bgColors.length],
        imageUri: `${index}.${format}`,
        imageWidth: width,
        imageHeight: height,
      }),
    );
  const light = createButtons([SWATCHES.white, SWATCHES.yellow]);
  const dark = createButtons([SWATCHES.black, SWATCHES.darkBlue]);
  return {
    media,
    buttons: [...light, ...dark],
    boards: [
      createBoard(light, { name: 'Light' }),
      createBoard(dark, { name: 'Dark' }),
    ],
  };
}

/** An Open Board Format file that needs splitting and has things that cannot be imported. */
export const OPEN_BOARD_FILE = JSON.stringify({
  format: 'open-board-0.1',
  id: 'snacks',
  name: 'Snacks',
  buttons: [
    ...['Apple', 'Toast', 'Yoghurt', 'Crisps', 'Grapes'].map(label => ({
      id: label,
      label,
      image_id: 'online',
    })),
    { id: 'clear', label: 'Clear', action: ':clear' },
  ],
  images: [{ id: 'online', url: 'https://example.com/picture.png' }],
});
