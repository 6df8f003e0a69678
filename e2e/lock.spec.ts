import { expect, test } from '@playwright/test';
import { getButton, openApp, openTab, pressButtons } from './support/app';
import { enterPasscode } from './support/passcode';
import { SAMPLE_SETUP } from './support/sampleSetup';

test('acceptance check 7: five wrong codes block entry for 30 s, then 1234 unlocks', async ({
  page,
}) => {
  test.slow();
  await openApp(page, SAMPLE_SETUP);
  await openTab(page, 'Settings');
  await pressButtons(page, 'Set passcode');
  await enterPasscode(page, '1234', 2);
  await page.getByText('Passcode saved').waitFor();
  await pressButtons(page, 'Lock now');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await getButton(page, 'Exit').hover();
  await page.mouse.down();
  await page.getByText('Enter passcode').waitFor();
  await page.mouse.up();
  await enterPasscode(page, '0000', 5);
  await expect(page.getByText(/Try again in (30|2\d) seconds/)).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();

  await expect(getButton(page, '1')).toBeEnabled({ timeout: 40_000 });
  await enterPasscode(page, '1234');
  await expect(page.getByRole('tab')).toHaveCount(3);
});
