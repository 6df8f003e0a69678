import { expect, test } from '@playwright/test';
import { createButtonWithMedia } from './support/editing';
import { openApp, pressButtons } from './support/app';
import { getFinishedRecordingCount, getSpokenTexts } from './support/sound';

test.use({ permissions: ['microphone'] });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createButtonWithMedia(page);
  await page.reload();
  await pressButtons(page, 'Hills');
});

test('a photo shows in the Player after a reload, scaled to 1024 px', async ({
  page,
}) => {
  const photo = page.getByTestId('slot-0').locator('img');

  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  await expect(photo).toHaveJSProperty('naturalHeight', 768);
});

test('a recording plays in the Player after a reload', async ({ page }) => {
  await page.getByTestId('slot-0').tap();

  await expect.poll(() => getFinishedRecordingCount(page)).toBe(1);
  expect(await getSpokenTexts(page)).toEqual([]);
});
