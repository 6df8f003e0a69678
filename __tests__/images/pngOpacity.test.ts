import fc from 'fast-check';
import { isOpaquePng } from '../../src/formats/media/pngOpacity';
import { createPngFile } from '../../test-utils/pngFile';

const MAX_SIDE = 6;

const layouts = fc.record({
  width: fc.integer({ min: 1, max: MAX_SIDE }),
  height: fc.integer({ min: 1, max: MAX_SIDE }),
  bitDepth: fc.constantFrom<8 | 16>(8, 16),
  getFilter: fc
    .array(fc.nat(4), { minLength: MAX_SIDE, maxLength: MAX_SIDE })
    .map(filters => (y: number) => filters[y]),
});

test('an image without an alpha channel is opaque', () => {
  expect(isOpaquePng(createPngFile({ width: 2, height: 2 }))).toBe(true);
});

test('an unused alpha channel is opaque with any filters and bit depth', () => {
  fc.assert(
    fc.property(layouts, layout => {
      const bytes = createPngFile({ ...layout, getAlpha: () => 255 });
      expect(isOpaquePng(bytes)).toBe(true);
    }),
  );
});

test('a single pixel of any transparency, anywhere, is found', () => {
  fc.assert(
    fc.property(layouts, fc.nat(), fc.nat(254), (layout, seed, alpha) => {
      const pixelIndex = seed % (layout.width * layout.height);
      const bytes = createPngFile({
        ...layout,
        getAlpha: (x, y) => (y * layout.width + x === pixelIndex ? alpha : 255),
      });
      expect(isOpaquePng(bytes)).toBe(false);
    }),
    { numRuns: 500 },
  );
});
