import fc from 'fast-check';
import {
  getContrastRatio,
  getTextColor,
  parseHexColor,
} from '../../src/domain/color';
import { colors, tones } from '../../src/styles/tokens';

test.each(['#F80', 'ff8800', ' #FF8800 ', 'f80'])(
  'reads "%s" as #FF8800',
  input => {
    expect(parseHexColor(input)).toBe('#FF8800');
  },
);

test.each(['', '#', '#FF88', '#FF880000', 'orange', '##F80'])(
  'rejects the colour "%s"',
  input => {
    expect(parseHexColor(input)).toBeNull();
  },
);

test.each([
  ['#757575', '#FFFFFF'],
  ['#767676', '#000000'],
])('puts on %s the text colour %s', (background, expectedColor) => {
  expect(getTextColor(background)).toBe(expectedColor);
});

test('gives text a contrast of at least 4.5 on any colour', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), value => {
      const color = `#${value.toString(16).padStart(6, '0')}`;
      expect(getContrastRatio(color, getTextColor(color))).toBeGreaterThan(4.5);
    }),
  );
});

test.each<string[]>([
  ...Object.values(tones).map(tone => [tone.foreground, tone.background]),
  [colors.secondaryText, colors.ground],
  [colors.inputBorder, colors.card],
  [colors.onPrimary, colors.primary],
  [colors.onPrimary, colors.danger],
])('the tokens %s on %s meet WCAG AA', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThan(4.5);
});
