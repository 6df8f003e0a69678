import { expect, type Page, test } from '@playwright/test';
import type { Settings } from '../src/domain/settings';
import { getButton, openApp, openTab, pressButtons } from './support/app';
import { createTouchscreen, openPlayer } from './support/player';
import { getSpokenTexts } from './support/sound';

const ONE_SWITCH: Partial<Settings> = {
  scanMode: 'oneSwitch',
  scanStepMs: 3000,
};
const TWO_SWITCHES: Partial<Settings> = { scanMode: 'twoSwitches' };
const PAST_IGNORED_INTERVAL_MS = 400;

function waitForMarker(page: Page, name: string) {
  return getButton(page, name).getByTestId('scan-marker').waitFor();
}

function expectSpokenTexts(page: Page, texts: string[]) {
  return expect.poll(() => getSpokenTexts(page)).toEqual(texts);
}

for (const locked of [false, true]) {
  test.describe(locked ? 'locked' : 'unlocked', () => {
    test('one switch chooses Milk by keyboard', async ({ page }) => {
      await openPlayer(page, { ...ONE_SWITCH, locked });

      await waitForMarker(page, 'Milk');
      await page.keyboard.press('Space');

      await expectSpokenTexts(page, ['Milk']);
    });

    test('one switch chooses Milk by screen', async ({ page }) => {
      await openPlayer(page, { ...ONE_SWITCH, locked });

      await waitForMarker(page, 'Milk');
      await page.touchscreen.tap(100, 400);

      await expectSpokenTexts(page, ['Milk']);
    });

    test('two switches choose Milk by keyboard', async ({ page }) => {
      await openPlayer(page, { ...TWO_SWITCHES, locked });

      await page.keyboard.press('Space');
      await page.keyboard.press('Enter');

      await expectSpokenTexts(page, ['Milk']);
    });

    test('two switches choose Milk by screen', async ({ page }) => {
      await openPlayer(page, { ...TWO_SWITCHES, locked });

      await page.touchscreen.tap(100, 400);
      await page.waitForTimeout(PAST_IGNORED_INTERVAL_MS);
      await page.touchscreen.tap(300, 400);

      await expectSpokenTexts(page, ['Milk']);
    });
  });
}

test('the keys still work after a touch on the screen', async ({ page }) => {
  await openPlayer(page, { ...TWO_SWITCHES, locked: true });

  await page.touchscreen.tap(100, 400);
  await page.keyboard.press('2');

  await expectSpokenTexts(page, ['Milk']);
});

test('the carer unlocks during scanning', async ({ page }) => {
  await openPlayer(page, { ...ONE_SWITCH, locked: true });
  const touchscreen = await createTouchscreen(page);

  await touchscreen.down('Exit');
  await page.getByText('Enter passcode').waitFor();
  await touchscreen.up();
  await pressButtons(page, ...'1234');

  await expect(page.getByRole('tab', { name: 'Boards' })).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual([]);
});

test('the keys work again after the carer cancels the passcode', async ({
  page,
}) => {
  await openPlayer(page, { ...TWO_SWITCHES, locked: true });
  await getButton(page, 'Exit').click({ delay: 2500 });
  await pressButtons(page, 'Cancel');
  await waitForMarker(page, 'Juice');

  await page.keyboard.press('Enter');

  await expectSpokenTexts(page, ['Juice']);
});

test('"Try it" takes both kinds of switch', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButtons(page, 'Switch scanning');
  await page.getByRole('radio', { name: 'Two switches' }).click();

  await getButton(page, 'Yes').tap();
  await page.keyboard.press('Enter');

  await expectSpokenTexts(page, ['No']);
});
