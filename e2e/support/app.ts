import type { Locator, Page } from '@playwright/test';
import { MEDIA_DIRECTORY } from '../../dev/services/browserFileSystem';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { normalizeSetup } from '../../src/domain/setup';
import { encodeValue } from '../../src/store/persistence/storedValues';
import { nodeCryptography } from '../../test-utils/fakes/nodeServices';
import type { StoredData } from '../../test-utils/launchStore';
import { installSoundSpies } from './sound';

export interface PreviewData extends StoredData {
  passcode?: string;
}

async function createSecret(passcode: string): Promise<string> {
  const hash = await nodeCryptography.deriveKey(passcode, 'salt', 1);
  return JSON.stringify({ salt: 'salt', hash, iterations: 1 });
}

/** Runs in the page. Writes to the IndexedDB store that idb-keyval uses by default. */
function storeFiles(files: [path: string, base64: string][]): Promise<unknown> {
  return new Promise(resolve => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      for (const [path, base64] of files) {
        const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
        transaction.objectStore('keyval').put(new Blob([bytes]), path);
      }
      transaction.oncomplete = () => resolve(null);
    };
  });
}

async function seedPreview(page: Page, data: PreviewData): Promise<void> {
  const { buttons = [], boards = [], media = {}, passcode } = data;
  const setup = normalizeSetup({ buttons, boards });
  const hasPasscode = passcode !== undefined;
  const values = {
    buttons: encodeValue(setup.buttons),
    boards: encodeValue(setup.boards),
    settings: encodeValue({
      ...DEFAULT_SETTINGS,
      hasPasscode,
      ...data.settings,
    }),
    ...(hasPasscode && { keychain: await createSecret(passcode) }),
  };
  await page.route('/blank', route => route.fulfill({ body: '' }));
  await page.goto('/blank');
  await page.evaluate(entries => {
    Object.assign(localStorage, entries);
  }, values);
  await page.evaluate(
    storeFiles,
    Object.entries(media).map(([fileName, bytes]): [string, string] => [
      `${MEDIA_DIRECTORY}/${fileName}`,
      Buffer.from(bytes).toString('base64'),
    ]),
  );
}

/** Opens the preview, as a fresh install or with `data` stored. */
export async function openApp(page: Page, data?: PreviewData): Promise<void> {
  await installSoundSpies(page);
  if (data) {
    await seedPreview(page, data);
  }
  await page.goto('/');
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses each named button in turn, the first where several share a name. */
export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    const dialog = page.getByRole('dialog');
    const scope = (await dialog.isVisible()) ? dialog : page;
    await getButton(scope, name).or(getButton(page, name)).first().click();
  }
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
