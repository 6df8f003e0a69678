import fc from 'fast-check';
import { MAX_BOARD_NAME_LENGTH, resizeSlots } from '../src/domain/board';
import { MAX_SPOKEN_TEXT_LENGTH, MAX_TEXT_LENGTH } from '../src/domain/button';
import { createBoard, createButton } from './factories';
import type { StoredData } from './launchStore';
import {
  createJpegBytes,
  createM4aBytes,
  createMp3Bytes,
  createPngBytes,
  createSvgBytes,
} from './mediaBytes';

const media = {
  'photo.jpg': createJpegBytes(),
  'logo.png': createPngBytes(),
  'symbol.svg': createSvgBytes(),
  'voice.m4a': createM4aBytes(),
  'song.mp3': createMp3Bytes(),
};

const juice = createButton({
  text: 'Jus d’été 🧃',
  id: 'juice',
  imageUri: 'photo.jpg',
  imageWidth: 64,
  imageHeight: 48,
  recordingUri: 'voice.m4a',
  recordingMs: 1234,
});
const more = createButton({
  text: 'More',
  spokenText: 'もっと "other" \\ things',
  imageUri: 'symbol.svg',
  imageWidth: 72,
  imageHeight: 54,
  nextBoardId: 'board-Morning',
});
const picture = createButton({
  id: 'picture',
  text: '',
  imageUri: 'logo.png',
  imageWidth: 3,
  imageHeight: 2,
});
const song = createButton({ text: 'Song', recordingUri: 'song.mp3' });
const unplaced = createButton({ text: 'Unplaced', bgColor: '#1D4ED8' });

/** Uses every field: "Drinks" links to "Morning", with which it shares a button. */
export const SAMPLE_DATA = {
  media,
  buttons: [juice, more, picture, song, unplaced],
  boards: [
    createBoard([song], { name: 'Music' }),
    createBoard([juice, more], { name: 'Drinks' }),
    createBoard([null, picture, null, juice], {
      name: 'Morning',
      mode: 'firstThen',
    }),
  ],
  settings: { startBoardId: 'board-Drinks', rate: 0.8, scanMode: 'oneSwitch' },
} satisfies StoredData;

function createTextArbitrary(maxLength: number) {
  return fc.oneof(
    fc.string({ unit: 'binary', maxLength }),
    fc.constantFrom(
      'é'.repeat(maxLength),
      ':clear',
      '+s',
      ' a\n b ',
      '</b>"\\',
    ),
  );
}

function createVisibleTextArbitrary(maxLength: number) {
  return createTextArbitrary(maxLength).filter(text => text.trim() !== '');
}

/** A small pool, so that two setups collide and references usually resolve. */
const idArbitrary = fc.constantFrom(
  'a',
  'b',
  'c',
  '2',
  '1',
  '__proto__',
  '../é',
);
const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const recordFields = {
  id: idArbitrary,
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
};

const imageArbitrary = fc.constantFrom(
  ...[juice, more, picture].map(({ imageUri, imageWidth, imageHeight }) => ({
    imageUri,
    imageWidth,
    imageHeight,
  })),
);

const buttonArbitrary = fc
  .tuple(
    fc.record({
      ...recordFields,
      text: createVisibleTextArbitrary(MAX_TEXT_LENGTH),
      spokenText: createTextArbitrary(MAX_SPOKEN_TEXT_LENGTH),
      bgColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
      nextBoardId: fc.option(idArbitrary),
    }),
    fc.option(
      fc.oneof(
        imageArbitrary,
        imageArbitrary.map(image => ({ ...image, text: '' })),
      ),
      { freq: 2 },
    ),
    fc.option(
      fc.record({
        recordingUri: fc.constantFrom('voice.m4a', 'song.mp3'),
        recordingMs: fc.option(fc.nat(10_000)),
      }),
      { freq: 2 },
    ),
  )
  .map(([fields, image, recording]) =>
    createButton({ ...fields, ...image, ...recording }),
  );

const boardArbitrary = fc
  .record({
    ...recordFields,
    name: createVisibleTextArbitrary(MAX_BOARD_NAME_LENGTH),
    layout: fc.constantFrom(2, 4),
    mode: fc.constantFrom('free', 'firstThen'),
    slotButtonIds: fc.array(fc.option(idArbitrary), { minLength: 4 }),
  })
  .map(fields =>
    createBoard([], {
      ...fields,
      slotButtonIds: resizeSlots(fields.slotButtonIds, fields.layout),
    }),
  );

/** Seeding a device with it removes duplicate ids and clears dangling references. */
export const deviceDataArbitrary: fc.Arbitrary<StoredData> = fc.record({
  media: fc.constant(media),
  buttons: fc.array(buttonArbitrary),
  boards: fc.array(boardArbitrary, { maxLength: 6 }),
});
