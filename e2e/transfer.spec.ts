import { expect, type Page, test } from '@playwright/test';
import { getButton, openApp, openTab, pressButtons } from './support/app';
import { createButtonWithMedia } from './support/editing';
import { downloadFile, uploadFile } from './support/files';
import { SAMPLE_SETUP } from './support/sampleSetup';

test.use({ permissions: ['microphone'] });

/** Returns the SHA-256 of each stored media file, sorted. */
function hashStoredMedia(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('keyval-store'));
    const blobs: Blob[] = await getResult(
      database.transaction('keyval').objectStore('keyval').getAll(),
    );
    const hashes = blobs.map(async blob => {
      const hash = await crypto.subtle.digest(
        'SHA-256',
        await blob.arrayBuffer(),
      );
      return new Uint8Array(hash).join();
    });
    return (await Promise.all(hashes)).sort();
  });
}

async function deleteEverything(page: Page) {
  await openTab(page, 'Buttons');
  await pressButtons(page, 'Hills', 'Delete button', 'Delete');
  await openTab(page, 'Boards');
  await pressButtons(page, 'Options for Hills', 'Delete', 'Delete');
  await page.getByText('No boards yet').waitFor();
  await page.reload();
  await expect.poll(() => hashStoredMedia(page)).toEqual([]);
}

test('acceptance check 8: a round trip restores the board with byte-identical media', async ({
  page,
}) => {
  await openApp(page);
  await createButtonWithMedia(page);
  await page.reload();
  const originalHashes = await hashStoredMedia(page);
  expect(originalHashes).toHaveLength(2);
  await openTab(page, 'Settings');
  const bundle = await downloadFile(page, 'Export setup');
  await deleteEverything(page);

  await openTab(page, 'Settings');
  await uploadFile(page, 'Import setup', bundle);
  await page.getByRole('radio', { name: 'Replace all' }).click();
  await pressButtons(page, 'Import', 'Done');
  await page.reload();

  await expect(getButton(page, 'Hills')).toBeVisible();
  expect(await hashStoredMedia(page)).toEqual(originalHashes);
});

test('acceptance check 9: a bad file shows the error and changes nothing', async ({
  page,
}) => {
  await openApp(page, SAMPLE_SETUP);
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  const storageBefore = await readStorage();

  await openTab(page, 'Settings');
  await uploadFile(page, 'Import setup', '{"shopping":["eggs"]}');

  await expect(
    page.getByText("This file isn't a valid board setup"),
  ).toBeVisible();
  expect(await readStorage()).toEqual(storageBefore);
});
