import fc from 'fast-check';
import {
  computeChoiceLayout,
  getContentAreas,
} from '../../src/domain/choiceLayout';
import { collapseWhitespace } from '../../src/domain/text';
import { wrapText } from '../../src/domain/textFit';
import { measureText } from '../../src/domain/textMetrics';

const SYMBOL = { width: 72, height: 72 };
const TOLERANCE = 0.001;

const sizeArbitrary = (min: number, max: number) =>
  fc.record({
    width: fc.integer({ min, max }),
    height: fc.integer({ min, max }),
  });

const contentArbitrary = fc.record({
  text: fc
    .string({
      unit: fc.constantFrom(...'aiW é字🧃 '),
      maxLength: 60,
      size: 'max',
    })
    .map(collapseWhitespace),
  image: fc.option(sizeArbitrary(1, 1024)),
});

test('fits every text on a Player button of any size', () => {
  fc.assert(
    fc.property(
      sizeArbitrary(128, 1300),
      fc.array(contentArbitrary, { minLength: 1, maxLength: 4 }),
      (size, contents) => {
        const layout = computeChoiceLayout(size, contents);
        for (const content of contents.filter(({ text }) => text !== '')) {
          const { width, height } = getContentAreas(layout, content).textSize;
          const lines = wrapText(content.text, layout.fontSize, width);
          const lineWidth = Math.max(...lines.map(measureText));
          expect(lineWidth * layout.fontSize).toBeLessThan(width + TOLERANCE);
          expect(lines.length * layout.lineHeight).toBeLessThan(
            height + TOLERANCE,
          );
        }
      },
    ),
  );
});

test('shrinks the text rather than break a word', () => {
  const text = 'Anticonstitutionnellement oui';
  const { fontSize, textSize } = computeChoiceLayout(
    { width: 171, height: 700 },
    [{ text, image: null }],
  );

  expect(wrapText(text, fontSize, textSize.width)).toEqual(text.split(' '));
});

test('breaks a word that would be illegible on one line', () => {
  const { fontSize } = computeChoiceLayout({ width: 171, height: 700 }, [
    { text: 'W'.repeat(60), image: null },
  ]);

  expect(fontSize).toBeGreaterThan(20);
});

test.each([
  [{ width: 355, height: 157 }, 'row'],
  [{ width: 171, height: 320 }, 'column'],
])('arranges a button of %j as a %s', (size, direction) => {
  const layout = computeChoiceLayout(size, [{ text: 'Park', image: SYMBOL }]);

  expect(layout.direction).toBe(direction);
});

test('gives a picture without text the whole button', () => {
  const picture = { text: '', image: SYMBOL };
  const layout = computeChoiceLayout({ width: 300, height: 300 }, [
    picture,
    { text: 'Park', image: SYMBOL },
  ]);

  expect(getContentAreas(layout, picture).imageSize).toEqual(
    layout.contentSize,
  );
});
