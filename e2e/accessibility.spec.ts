import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { sizes } from '../src/styles/tokens';
import { openScene, SCENES } from './scenes';
import { doubleFontSize } from './support/fontScale';

const CONTROL_ROLES = [
  'button',
  'radio',
  'checkbox',
  'switch',
  'tab',
  'slider',
];

test.describe.configure({ mode: 'parallel' });

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These two concern a browser's document and keyboard, not the phone app.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      // On a phone a button can have a value, which ARIA does not allow.
      .filter(
        node =>
          id !== 'aria-allowed-attr' ||
          !/^<button[^>]*aria-valuetext/.test(node.html),
      )
      .map(node => `${id}: ${node.html.slice(0, 160)}`),
  );
}

function listSmallTargets(page: Page): Promise<(string | null)[]> {
  const selector = CONTROL_ROLES.map(role => `[role=${role}]:visible`).join();
  return page.locator(selector).evaluateAll(
    (controls, minSide) =>
      controls
        .filter(control => {
          const { width, height } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSide;
        })
        .map(control => control.ariaLabel),
    sizes.target,
  );
}

/** Lists the texts that are wider than their own box, or that cross a side of the screen. */
function listClippedTexts(page: Page): Promise<(string | null)[]> {
  return page
    .locator('[dir=auto]:not(input, textarea):visible')
    .evaluateAll(texts =>
      texts
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          const isInSidewaysList =
            text.closest('[data-testid$=-strip]') !== null;
          // Thumbnails end long text with an ellipsis; the Player never does.
          const isThumbnail =
            text.closest('[data-testid=choice-face]') !== null &&
            text.closest('[data-testid=live-board]') === null;
          const isOffScreen = left < 0 || right > window.innerWidth;
          return (
            (isOffScreen && !isInSidewaysList) ||
            (text.scrollWidth > text.clientWidth + 1 && !isThumbnail)
          );
        })
        .map(text => text.textContent),
    );
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} is accessible, in French on a small phone and at 200% text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScene(page, scene, 'fr');
    await page.waitForTimeout(400);

    expect.soft(await listViolations(page), 'WCAG AA').toEqual([]);
    expect.soft(await listSmallTargets(page), '48 pt targets').toEqual([]);
    expect.soft(await listClippedTexts(page), 'clipped text').toEqual([]);

    await page.setViewportSize({ width: 390, height: 844 });
    await doubleFontSize(page);
    await page.waitForTimeout(200);
    expect.soft(await listClippedTexts(page), 'clipped at 200%').toEqual([]);
  });
}
