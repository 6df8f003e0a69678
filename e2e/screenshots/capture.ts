import { join } from 'node:path';
import { type Page, test } from '@playwright/test';
import { LANGUAGES } from '../../src/domain/settings';
import { openScene, SCENES } from '../scenes';
import { doubleFontSize } from '../support/fontScale';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SETTLE_MS = 350;

const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  // The preview has no keyboard; this is the area that one leaves on the phone.
  keyboard: { width: 390, height: 508, insets: { top: 47 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
};

async function saveScreenshot(page: Page, variant: string, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, variant, `${name}.png`),
  });
}

for (const language of LANGUAGES) {
  for (const [name, scene] of Object.entries(SCENES)) {
    test(`${language} ${name}`, async ({ page }) => {
      const session = await page.context().newCDPSession(page);
      await openScene(page, scene, language);
      for (const [device, { insets, ...size }] of Object.entries(DEVICES)) {
        await page.setViewportSize(size);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await scene.reveal?.(page).scrollIntoViewIfNeeded();
        await saveScreenshot(page, `${language}-${device}`, name);
      }
      await doubleFontSize(page);
      await scene.reveal?.(page).scrollIntoViewIfNeeded();
      await saveScreenshot(page, `${language}-large-text`, name);
    });
  }
}
