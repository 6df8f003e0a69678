import { expect, type Page } from '@playwright/test';
import type { Point } from '../../src/domain/geometry';
import type { Settings } from '../../src/domain/settings';
import { getButton, openApp } from './app';
import { SAMPLE_SETUP } from './sampleSetup';

/** Opens the board with Juice and Milk. */
export async function openPlayer(page: Page, settings: Partial<Settings> = {}) {
  await openApp(page, { ...SAMPLE_SETUP, passcode: '1234', settings });
  if (!settings.locked) {
    await getButton(page, 'Drinks').click();
  }
  await expect(getButton(page, 'Exit')).toBeVisible();
}

/** Stops the page's clock, which must have been installed, so that a busy machine cannot stretch an interval. */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

/** Real multi-touch input. A target is a point or the name of a button. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const points = new Map<number, Point & { id: number }>();

  async function findPoint(target: string | Point): Promise<Point> {
    if (typeof target !== 'string') {
      return target;
    }
    const box = await getButton(page, target).boundingBox();
    if (box === null) {
      throw new Error(`Button "${target}" is not visible`);
    }
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async function place(
    type: 'touchStart' | 'touchMove',
    target: string | Point,
    id: number,
  ) {
    const { x, y } = await findPoint(target);
    // The offset keeps the contacts of a fist apart.
    points.set(id, { x, y: y + id * 8, id });
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...points.values()],
    });
  }

  async function up(id = 0) {
    const touchPoints = [...points.values()].filter(point => point.id === id);
    points.delete(id);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints,
    });
  }

  return {
    findPoint,
    up,
    down: (target: string | Point, id = 0) => place('touchStart', target, id),
    move: (target: string | Point, id = 0) => place('touchMove', target, id),
    async tap(target: string | Point, id = 0) {
      await place('touchStart', target, id);
      await up(id);
    },
  };
}
