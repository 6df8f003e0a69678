import type { Page } from '@playwright/test';
import { getButton, pressButtons } from './app';
import { drawPicture, uploadFile } from './files';

/** From a fresh install, makes the board "Hills" whose button has a photo and a recording. */
export async function createButtonWithMedia(page: Page): Promise<void> {
  const photo = await drawPicture(page, {
    width: 2000,
    height: 1500,
    format: 'jpeg',
  });
  await pressButtons(page, 'Create board', 'Empty slot', 'New button');
  await page.getByRole('textbox', { name: 'Text' }).fill('Hills');
  await uploadFile(page, 'Photos', photo);
  await getButton(page, 'Remove picture').waitFor();
  await pressButtons(page, 'Record');
  await page.getByText(/^[1-9]\.\d of 10 seconds/).waitFor();
  await pressButtons(page, 'Stop', 'Save');
  await page.getByRole('heading', { name: 'New board' }).waitFor();
  await pressButtons(page, 'Save');
  await getButton(page, 'Exit').waitFor();
}
