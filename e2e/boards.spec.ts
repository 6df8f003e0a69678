import { expect, type Page, test } from '@playwright/test';
import { LARGE_SETUP } from './scenes/sceneData';
import { getButton, openApp, pressButtons } from './support/app';
import { SAMPLE_SETUP } from './support/sampleSetup';
import { getSpokenTexts } from './support/sound';

async function fillSlotWithNewButton(page: Page, text: string) {
  await pressButtons(page, 'Empty slot', 'New button');
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await pressButtons(page, 'Save');
  await expect(page.getByRole('heading', { name: 'New board' })).toBeVisible();
}

async function runEmergencyFlow(page: Page) {
  await openApp(page);
  await pressButtons(page, 'Create board');
  await fillSlotWithNewButton(page, 'Juice');
  await fillSlotWithNewButton(page, 'Milk');
  await pressButtons(page, 'Save');
}

function readStoredBoardNames(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    JSON.parse(localStorage.boards).data.map(
      ({ name }: { name: string }) => name,
    ),
  );
}

async function dragBoard(page: Page, name: string, toY: number) {
  await page.getByTestId(`drag-${name}`).hover();
  await page.mouse.down();
  await page.mouse.move(40, toY, { steps: 20 });
  await page.waitForTimeout(300);
}

test('the emergency flow ends with "Juice" spoken', async ({ page }) => {
  await runEmergencyFlow(page);

  await page.getByTestId('slot-0').tap();

  await expect.poll(() => getSpokenTexts(page)).toEqual(['Juice']);
});

test('a new board survives a reload', async ({ page }) => {
  await runEmergencyFlow(page);

  await page.reload();

  await expect(getButton(page, 'Juice / Milk')).toBeVisible();
});

test('dragging a board reorders the list', async ({ page }) => {
  await openApp(page, SAMPLE_SETUP);
  const target = await page.getByTestId('drag-What I think').boundingBox();

  await dragBoard(page, 'Drinks', target!.y + target!.height / 2);
  await page.mouse.up();

  await expect
    .poll(() => readStoredBoardNames(page))
    .toEqual(['Morning', 'What I think', 'Drinks', 'Quiet time']);
});

test('dragging to the edge scrolls a long list', async ({ page }) => {
  await openApp(page, LARGE_SETUP);

  await dragBoard(page, 'Drinks 1', 760);
  await page.getByTestId('drag-Quiet time 24').waitFor({ state: 'attached' });
  await page.mouse.up();

  await expect
    .poll(async () => (await readStoredBoardNames(page)).indexOf('Drinks 1'))
    .toBeGreaterThan(15);
});
