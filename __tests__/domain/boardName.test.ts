import fc from 'fast-check';
import {
  deriveBoardName,
  getCopyName,
  MAX_BOARD_NAME_LENGTH,
} from '../../src/domain/board';
import { countCodePoints } from '../../src/domain/text';

test('skips buttons without text in a derived name', () => {
  expect(deriveBoardName(['Juice', '', 'Milk'])).toBe('Juice / Milk');
});

test('ends a shortened name with an ellipsis, not a separator', () => {
  expect(deriveBoardName(['a'.repeat(37), 'Milk'])).toBe(`${'a'.repeat(37)}…`);
});

test('keeps any derived name and its copy within the limit', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary', maxLength: 60 }), { maxLength: 4 }),
      texts => {
        const name = deriveBoardName(texts);
        const lengths = [name, getCopyName(name, '(copy)')].map(
          countCodePoints,
        );
        expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_BOARD_NAME_LENGTH);
      },
    ),
  );
});
