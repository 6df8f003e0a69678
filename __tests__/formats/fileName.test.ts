import fc from 'fast-check';
import { toSafeFileName } from '../../src/formats/fileName';

test.each([
  ['Juice / Milk', 'Juice Milk'],
  ['Goûter 水 🧃', 'Goûter 水 🧃'],
  ['../../.hidden.', 'hidden'],
  ['50% "more"? #1\n', '50 more 1'],
  ['nul', 'nul_'],
  ['???', 'Sayso'],
])('turns %j into %j', (text, expected) => {
  expect(toSafeFileName(text)).toBe(expected);
});

test('gives one short path segment that a URI can hold, for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), text => {
      const fileName = toSafeFileName(`${text}\ud800`);

      expect(decodeURI(encodeURI(fileName))).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(`${fileName}.json`)).toBeLessThan(256);
    }),
  );
});
