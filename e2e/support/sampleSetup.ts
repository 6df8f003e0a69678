import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { SWATCHES } from '../../src/domain/color';
import { createBoard, createButton } from '../../test-utils/factories';
import { createM4aBytes } from '../../test-utils/mediaBytes';
import type { PreviewData } from './app';

const SYMBOL_DIRECTORY = join(
  dirname(require.resolve('openmoji/package.json')),
  'color/svg',
);

const media: Record<string, Uint8Array> = { 'teddy.m4a': createM4aBytes() };

function createSymbolButton(text: string, hexcode: string, bgColor: string) {
  const imageUri = `${hexcode}.svg`;
  media[imageUri] = readFileSync(join(SYMBOL_DIRECTORY, imageUri));
  return createButton({
    text,
    bgColor,
    imageUri,
    imageWidth: 72,
    imageHeight: 72,
  });
}

const drinks = [
  createSymbolButton('Juice', '1F9C3', SWATCHES.orange),
  createSymbolButton('Milk', '1F95B', SWATCHES.lightBlue),
];
const morning = [
  createSymbolButton('Toilet', '1F6BD', SWATCHES.lightBlue),
  createSymbolButton('Brush teeth', '1FAA5', SWATCHES.turquoise),
  createSymbolButton('Shoes', '1F45F', SWATCHES.yellow),
  createSymbolButton('Park', '1F6DD', SWATCHES.green),
];
const opinions = [
  createSymbolButton('I like it', '1F44D', SWATCHES.green),
  createSymbolButton("I don't like it", '1F44E', SWATCHES.coral),
];
const quietTime = [
  createSymbolButton('Music', '1F3A7', SWATCHES.purple),
  createSymbolButton('Book', '1F4D6', SWATCHES.darkBlue),
  {
    ...createSymbolButton('Teddy', '1F9F8', SWATCHES.pink),
    recordingUri: 'teddy.m4a',
    recordingMs: 1800,
  },
];
const stop = createButton({ text: 'Stop', bgColor: SWATCHES.red });

/** Four boards with symbols, for screenshots and for tests that need a used app. */
export const SAMPLE_SETUP = {
  buttons: [...drinks, ...morning, ...opinions, ...quietTime, stop],
  boards: [
    createBoard(drinks, { name: 'Drinks' }),
    createBoard(morning, { name: 'Morning', mode: 'firstThen' }),
    createBoard(opinions, { name: 'What I think' }),
    createBoard(quietTime, { name: 'Quiet time' }),
  ],
  settings: { startBoardId: 'board-Drinks' },
  media,
} satisfies PreviewData;
