import { expect, test } from '@playwright/test';
import { createBoard, createButton } from '../test-utils/factories';
import { getButton, openApp } from './support/app';
import { createTouchscreen } from './support/player';
import { getSpokenTexts } from './support/sound';

const [juice, tea, soup, bread, rice] = [
  'Juice',
  'Tea',
  'Soup',
  'Bread',
  'Rice',
].map(text => createButton({ text }));
const more = createButton({ text: 'More', nextBoardId: 'board-Food' });

test('a linked board takes a tap, but not the finger that opened it, and then returns', async ({
  page,
}) => {
  await openApp(page, {
    buttons: [juice, more, tea, soup, bread, rice],
    boards: [
      createBoard([juice, more]),
      createBoard([tea, soup, bread, rice], { name: 'Food', sortIndex: 1 }),
    ],
    settings: { locked: true },
    passcode: '1234',
  });
  const touchscreen = await createTouchscreen(page);

  await touchscreen.down('More', 0);
  await touchscreen.move('Rice', 0);
  await touchscreen.tap('Tea', 1);

  await expect(getButton(page, 'Juice')).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual(['More', 'Tea']);
});
