import { expect, test } from '@playwright/test';
import { getButton } from './support/app';
import { createTouchscreen, openPlayer } from './support/player';
import { getSpokenTexts } from './support/sound';

test('a short tap shows the hint and stays', async ({ page }) => {
  await openPlayer(page);

  await getButton(page, 'Exit').tap();

  await expect(page.getByText('Hold to exit')).toBeVisible();
  await expect(page.getByText('Hold to exit')).toBeHidden();
  await expect(getButton(page, 'Juice')).toBeVisible();
});

test('a shaky hold of 2 s returns to the boards while a hand rests on a button', async ({
  page,
}) => {
  await openPlayer(page);
  const touchscreen = await createTouchscreen(page);
  const exit = await touchscreen.findPoint('Exit');
  await touchscreen.down('Juice', 1);
  const startMs = Date.now();

  await touchscreen.down(exit);
  await touchscreen.move({ x: exit.x - 40, y: exit.y + 20 });

  await expect(page.getByRole('tab', { name: 'Boards' })).toBeVisible();
  expect(Date.now() - startMs).toBeGreaterThanOrEqual(2000);
});

test('a mouse presses a button once', async ({ page }) => {
  await openPlayer(page);

  await getButton(page, 'Milk').click({ delay: 600 });

  expect(await getSpokenTexts(page)).toEqual(['Milk']);
});

test('a mouse click on the exit only shows the hint', async ({ page }) => {
  await openPlayer(page);

  await getButton(page, 'Exit').click();

  await expect(page.getByText('Hold to exit')).toBeVisible();
});

test('a mouse holds the exit', async ({ page }) => {
  await openPlayer(page, { locked: true });

  await getButton(page, 'Exit').hover();
  await page.mouse.down();

  await expect(page.getByText('Enter passcode')).toBeVisible();
});
