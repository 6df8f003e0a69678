import { expect, test } from '@playwright/test';
import type { Point } from '../src/domain/geometry';
import type { Settings } from '../src/domain/settings';
import { createTouchscreen, openPlayer, pauseClock } from './support/player';
import { getSpokenTexts } from './support/sound';

const EDGE = { x: 4, y: 400 };
const GAP = { x: 195, y: 400 };

/** A number waits that many milliseconds. */
type Step =
  | number
  | [action: 'down' | 'move' | 'tap', target: string | Point, id?: number]
  | [action: 'up', id?: number];

function testGesture(
  title: string,
  steps: Step[],
  expectedTexts: string[],
  settings: Partial<Settings> = {},
) {
  test(title, async ({ page }) => {
    await page.clock.install();
    await openPlayer(page, { ...settings, locked: true });
    await pauseClock(page);
    const touchscreen = await createTouchscreen(page);

    for (const step of steps) {
      if (typeof step === 'number') {
        await page.clock.runFor(step);
      } else if (step[0] === 'up') {
        await touchscreen.up(step[1]);
      } else {
        await touchscreen[step[0]](step[1], step[2]);
      }
    }
    await page.clock.runFor(1000);

    expect(await getSpokenTexts(page)).toEqual(expectedTexts);
  });
}

testGesture('a tap speaks once', [['tap', 'Juice']], ['Juice']);
testGesture(
  'a slide speaks the first button',
  [['down', 'Juice'], 400, ['move', 'Milk'], 400, ['up']],
  ['Juice'],
);
testGesture(
  'a long hold speaks once',
  [['down', 'Juice'], 3000, ['up']],
  ['Juice'],
);
testGesture(
  'a staggered fist speaks once',
  [['down', 'Juice', 0], ['down', 'Juice', 1], 600, ['down', 'Juice', 2]],
  ['Juice'],
);
testGesture(
  'a fist across two buttons speaks the first',
  [['down', 'Milk', 0], 20, ['down', 'Juice', 1]],
  ['Milk'],
);
testGesture(
  'a press within 300 ms is ignored and does not extend the interval',
  [['tap', 'Juice'], 200, ['tap', 'Milk'], 110, ['tap', 'Milk']],
  ['Juice', 'Milk'],
);
testGesture(
  'a bounce is ignored',
  [['down', 'Juice'], 1000, ['up'], 200, ['tap', 'Juice']],
  ['Juice'],
);
testGesture(
  'a tap speaks while a hand rests on the edge and the gap',
  [['down', EDGE, 0], ['down', GAP, 1], 500, ['tap', 'Milk', 2]],
  ['Milk'],
);
testGesture(
  'taps speak while a hand rests on the other button',
  [['down', 'Juice', 0], 500, ['tap', 'Milk', 1], 500, ['tap', 'Milk', 1]],
  ['Juice', 'Milk', 'Milk'],
);
testGesture(
  'a tap speaks while a hand rests on the exit',
  [
    ['down', 'Exit', 0],
    ['tap', 'Milk', 1],
  ],
  ['Milk'],
);
testGesture('the gap is silent', [['tap', GAP]], []);
testGesture('an empty slot is silent', [['tap', { x: 290, y: 640 }]], [], {
  startBoardId: 'board-Quiet time',
});
testGesture(
  'on release, a slide speaks where it lifts',
  [['down', 'Juice'], ['move', 'Milk'], ['up']],
  ['Milk'],
  { activationMode: 'release' },
);
testGesture(
  'after a hold, only the held button speaks',
  [['tap', 'Juice'], 1000, ['down', 'Milk'], 800, ['up']],
  ['Milk'],
  { activationMode: 'hold' },
);

// Chromium takes about one fast slide in six for its swipe to the previous page.
const SLIDE_COUNT = 40;
const SLIDE: Step[] = [['down', 'Juice'], ['move', 'Milk'], ['up'], 1000];
testGesture(
  'fast slides to the right never leave the board',
  Array.from({ length: SLIDE_COUNT }, () => SLIDE).flat(),
  Array.from({ length: SLIDE_COUNT }, () => 'Juice'),
);
