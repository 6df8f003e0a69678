import type { Page } from '@playwright/test';

/**
 * Imitates a 200% system font size, which the preview lacks. It scales the
 * sizes in style sheets; icons and button text are sized inline and stay as they are.
 */
export async function doubleFontSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const sheet = document.querySelector<HTMLStyleElement>(
      '#react-native-stylesheet',
    )!.sheet!;
    for (const { style } of Array.from(sheet.cssRules) as CSSStyleRule[]) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (style?.length === 1 && style[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * 2}px`;
        }
      }
    }
    // Headings are limited to 140%, as large titles are on the phone.
    for (const heading of document.querySelectorAll<HTMLElement>('h1')) {
      const { fontSize, lineHeight } = getComputedStyle(heading);
      if (parseFloat(fontSize) > 40) {
        heading.style.fontSize = `${parseFloat(fontSize) * 0.7}px`;
        heading.style.lineHeight = `${parseFloat(lineHeight) * 0.7}px`;
      }
    }
  });
}
