import fc from 'fast-check';
import type { Rect } from '../../src/domain/geometry';
import {
  computePlayerLayout,
  type Insets,
  type PlayerLayoutOptions,
} from '../../src/domain/player/playerLayout';

const EPSILON = 1e-6;
const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE: PlayerLayoutOptions = {
  screen: { width: 390, height: 844 },
  insets: { ...NO_INSETS, top: 47, bottom: 34 },
  layout: 2,
  hasCaptions: false,
  stacksTwoButtons: false,
  hasWideGap: false,
};

/** Android reports sizes and insets in fractions of a point. */
function generateLength(min: number, max: number) {
  return fc.integer({ min: min * 3, max: max * 3 }).map(pixels => pixels / 3);
}

const arbitraryOptions: fc.Arbitrary<PlayerLayoutOptions> = fc.record({
  screen: fc
    .tuple(generateLength(320, 1024), generateLength(568, 1366), fc.boolean())
    .map(([first, second, isRotated]) =>
      isRotated
        ? { width: second, height: first }
        : { width: first, height: second },
    ),
  insets: fc.record({
    top: generateLength(0, 62),
    right: generateLength(0, 62),
    bottom: generateLength(0, 48),
    left: generateLength(0, 62),
  }),
  layout: fc.constantFrom(2, 4),
  hasCaptions: fc.boolean(),
  stacksTwoButtons: fc.boolean(),
  hasWideGap: fc.boolean(),
});

function assertForEveryScreen(check: (options: PlayerLayoutOptions) => void) {
  fc.assert(fc.property(arbitraryOptions, check), { numRuns: 2000 });
}

/** Negative when the rectangles overlap. */
function getDistance(a: Rect, b: Rect): number {
  return Math.max(
    a.x - b.x - b.width,
    b.x - a.x - a.width,
    a.y - b.y - b.height,
    b.y - a.y - a.height,
  );
}

function getMinDistance(rects: Rect[]): number {
  return Math.min(
    ...rects.flatMap((rect, index) =>
      rects.slice(index + 1).map(other => getDistance(rect, other)),
    ),
  );
}

/** Negative when a part of the layout crosses `insets`. */
function getMinMargin(options: PlayerLayoutOptions, insets: Insets): number {
  const { slots, captions, exit } = computePlayerLayout(options);
  return Math.min(
    ...[...slots, ...captions, exit].flatMap(rect => [
      rect.x - insets.left,
      rect.y - insets.top,
      options.screen.width - insets.right - rect.x - rect.width,
      options.screen.height - insets.bottom - rect.y - rect.height,
    ]),
  );
}

describe('on every screen from 320×568 to 1366×1024', () => {
  test("a button's shortest side is at least 40% of the screen's", () => {
    assertForEveryScreen(options => {
      const { slots } = computePlayerLayout(options);
      const sides = slots.flatMap(slot => [slot.width, slot.height]);
      const { width, height } = options.screen;

      expect(Math.min(...sides) + EPSILON).toBeGreaterThan(
        0.4 * Math.min(width, height),
      );
    });
  });

  test('buttons are at least 24 pt apart', () => {
    assertForEveryScreen(options => {
      const { slots } = computePlayerLayout(options);

      expect(getMinDistance(slots) + EPSILON).toBeGreaterThan(24);
    });
  });

  test('buttons, captions and the exit never overlap', () => {
    assertForEveryScreen(options => {
      const { slots, captions, exit } = computePlayerLayout(options);

      expect(getMinDistance([...slots, ...captions, exit])).toBeGreaterThan(
        -EPSILON,
      );
    });
  });

  test('nothing leaves the screen', () => {
    assertForEveryScreen(options => {
      expect(getMinMargin(options, NO_INSETS)).toBeGreaterThan(-EPSILON);
    });
  });
});

test.each([
  ['a small phone', 320, 568, { top: 20 }],
  ['a small phone on its side', 568, 320, {}],
  ['a notched phone', 375, 812, { top: 50, bottom: 34 }],
  [
    'a notched phone on its side',
    812,
    375,
    { left: 50, right: 50, bottom: 21 },
  ],
  ['a phone with a navigation bar', 360, 640, { top: 24, bottom: 48 }],
  ['a phone with a side navigation bar', 640, 360, { top: 24, right: 48 }],
  ['a phone with a gesture bar', 800, 360, { left: 32, bottom: 24 }],
  ['a tablet', 1180, 820, { top: 24, bottom: 20 }],
])(
  'four captioned buttons stay in the safe area of %s',
  (_name, width, height, deviceInsets) => {
    const insets = { ...NO_INSETS, ...deviceInsets };
    const options: PlayerLayoutOptions = {
      ...PHONE,
      screen: { width, height },
      insets,
      layout: 4,
      hasCaptions: true,
      hasWideGap: true,
    };

    expect(getMinMargin(options, insets)).toBeGreaterThan(-EPSILON);
  },
);

test('the exit measures 48 pt', () => {
  expect(computePlayerLayout(PHONE).exit).toMatchObject({
    width: 48,
    height: 48,
  });
});

test('four buttons form a grid in reading order', () => {
  const [first, second, third, fourth] = computePlayerLayout({
    ...PHONE,
    layout: 4,
  }).slots;

  expect(second.x).toBeGreaterThan(first.x);
  expect(third.y).toBeGreaterThan(first.y);
  expect([second.y, third.x]).toEqual([first.y, first.x]);
  expect(fourth).toMatchObject({ x: second.x, y: third.y });
});

test.each([
  ['side by side by default', PHONE, false],
  ['stacked on request', { ...PHONE, stacksTwoButtons: true }, true],
  [
    'side by side in landscape, whatever the setting',
    { ...PHONE, screen: { width: 844, height: 390 }, stacksTwoButtons: true },
    false,
  ],
])('two buttons are %s', (_name, options, isStacked) => {
  const [first, second] = computePlayerLayout(options).slots;

  expect(second.y > first.y).toBe(isStacked);
});

test('the wide gap is at least twice the standard gap on the smallest phone', () => {
  const { slots } = computePlayerLayout({
    ...PHONE,
    screen: { width: 320, height: 568 },
    layout: 4,
    hasWideGap: true,
  });

  expect(getMinDistance(slots)).toBeGreaterThanOrEqual(48);
});
