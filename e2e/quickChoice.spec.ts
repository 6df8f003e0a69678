import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { getButton, openApp, openTab, pressButtons } from './support/app';
import { openPlayer } from './support/player';
import { getSpokenTexts } from './support/sound';

const CATALOG_URL = /symbol(Images|Texts)/;

async function typeChoices(page: Page): Promise<void> {
  await pressButtons(page, 'Quick choice');
  await expect(page.getByLabel('Choice 1', { exact: true })).toBeFocused();
  await page.keyboard.type('Juice');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Milk');
}

async function expectBothPictures(page: Page): Promise<void> {
  await expect(getButton(page, 'Juice').locator('svg')).toBeVisible();
  await expect(getButton(page, 'Milk').locator('svg')).toBeVisible();
}

test('a fresh install has a speaking picture board in two taps', async ({
  page,
}) => {
  await openApp(page);
  await typeChoices(page);

  await pressButtons(page, 'Play');

  await expectBothPictures(page);
  await getButton(page, 'Juice').tap();
  await expect.poll(() => getSpokenTexts(page)).toEqual(['Juice']);
});

test('Enter before the catalogue has loaded still gives the pictures', async ({
  page,
}) => {
  let releaseCatalog = () => {};
  const release = new Promise<void>(resolve => {
    releaseCatalog = resolve;
  });
  await page.route(CATALOG_URL, route => release.then(() => route.continue()));
  await openApp(page);
  await typeChoices(page);

  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Play')).toBeDisabled();
  releaseCatalog();

  await expectBothPictures(page);
});

test('the board still speaks when the catalogue cannot load', async ({
  page,
}) => {
  await page.route(CATALOG_URL, route => route.abort());
  await openApp(page);
  await typeChoices(page);
  await expect(
    page.getByText(/symbols couldn't be loaded/).first(),
  ).toBeVisible();

  await pressButtons(page, 'Play');
  await getButton(page, 'Milk').tap();

  await expect.poll(() => getSpokenTexts(page)).toEqual(['Milk']);
});

for (const locked of [true, false]) {
  test(`opening the Player ${locked ? 'locked' : 'unlocked'} never loads the catalogue`, async ({
    page,
  }) => {
    const requestedUrls: string[] = [];
    page.on('request', request => requestedUrls.push(request.url()));

    await openPlayer(page, { locked });
    await expectBothPictures(page);

    expect(requestedUrls.filter(url => CATALOG_URL.test(url))).toEqual([]);
  });
}

test('the picker mounts only the visible part of a category', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Buttons');
  await pressButtons(page, 'New button', 'Symbols');

  await page.getByRole('radio', { name: 'People' }).click();

  await expect(getButton(page, 'waving hand')).toBeVisible();
  expect(await page.getByRole('dialog').locator('svg').count()).toBeLessThan(
    100,
  );
});

test('Quick choice has no accessibility violations', async ({ page }) => {
  await openApp(page);
  await typeChoices(page);
  await expect(
    page.getByRole('radio', { name: 'Symbol: glass of milk' }),
  ).toBeChecked();

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();

  expect(violations.map(violation => violation.id)).toEqual([]);
});
