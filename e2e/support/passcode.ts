import type { Page } from '@playwright/test';
import { pressButtons } from './app';

/** Enters `passcode` `entryCount` times, waiting for each entry to be checked. */
export async function enterPasscode(
  page: Page,
  passcode: string,
  entryCount = 1,
): Promise<void> {
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    await page.getByRole('img', { name: /\b0\b/ }).waitFor();
    await pressButtons(page, ...passcode);
  }
}
