import fc from 'fast-check';
import { limitImageSize } from '../../src/formats/media/imageSize';

const sides = fc.integer({ min: 1, max: 20_000 });
const sizes = fc.record({ width: sides, height: sides });

test('the longest side is kept up to 1024 px and never enlarged', () => {
  fc.assert(
    fc.property(sizes, size => {
      const { width, height } = limitImageSize(size);
      expect(Math.max(width, height)).toBe(
        Math.min(Math.max(size.width, size.height), 1024),
      );
    }),
  );
});

test('the aspect ratio is kept to the nearest pixel', () => {
  expect(limitImageSize({ width: 3000, height: 2000 })).toEqual({
    width: 1024,
    height: 683,
  });
});

test('a very thin image keeps one pixel', () => {
  expect(limitImageSize({ width: 10_000, height: 1 })).toEqual({
    width: 1024,
    height: 1,
  });
});
